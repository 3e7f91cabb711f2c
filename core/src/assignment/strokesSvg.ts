const SVG_OPEN = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ';
const PATH_OPEN = '"><path d="';
const SVG_CLOSE =
  '" fill="none" stroke="#000" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/></svg>';
const BOX_AND_PATH = new RegExp(`^[1-9][\\d.]* [1-9][\\d.]*${PATH_OPEN} *[Mm][MLQmlq\\d., -]+$`);

export function toStrokesSvg(box: { width: number; height: number }, path: string): string {
  return `${SVG_OPEN}${box.width} ${box.height}${PATH_OPEN}${path}${SVG_CLOSE}`;
}

/** Only this one form is accepted, which is what makes it safe to embed in a page. */
export function isStrokesSvg(text: string): boolean {
  return (
    text.startsWith(SVG_OPEN) &&
    text.endsWith(SVG_CLOSE) &&
    BOX_AND_PATH.test(text.slice(SVG_OPEN.length, -SVG_CLOSE.length))
  );
}
