const PRESSABLE_ROLES = ['radio', 'tab', 'switch'];

/**
 * In a browser, gesture-handler presses an element only if its role reads `button`. On a phone any
 * role is pressed. Only scripts get this answer: screen readers still see the real role.
 */
export function treatChoicesAsButtons() {
  const { getAttribute } = Element.prototype;
  HTMLDivElement.prototype.getAttribute = function (name) {
    const value = getAttribute.call(this, name);
    return name === 'role' && value && PRESSABLE_ROLES.includes(value) ? 'button' : value;
  };
}
