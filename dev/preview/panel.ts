import { controls, setControls, type Controls } from './controls';

const VALUE_PROPERTIES: Partial<Record<string, 'checked' | 'valueAsNumber'>> = {
  checkbox: 'checked',
  range: 'valueAsNumber',
};

for (const field of document.querySelectorAll<HTMLInputElement>('form [name]')) {
  const property = VALUE_PROPERTIES[field.type] ?? 'value';
  Object.assign(field, { [property]: controls()[field.name as keyof Controls] });
  field.addEventListener('input', () => setControls({ [field.name]: field[property] }));
}

for (const button of document.querySelectorAll('button')) {
  button.addEventListener('click', () => {
    setControls({ newBalance: Number(button.value) });
    frames[0].location.reload();
  });
}
