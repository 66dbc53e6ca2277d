/** A stroke names its part by a key. The first figure's tail is `tail`, and the second's `tail.2`. */
export function parsePartKey(key: string) {
  const [name, figure = '1'] = key.split('.');
  return { name, figure: Number(figure) };
}

export const formatPartKey = (name: string, figure: number) =>
  figure === 1 ? name : `${name}.${figure}`;
