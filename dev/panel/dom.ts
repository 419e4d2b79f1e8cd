export function findElement<Found extends HTMLElement>(
  selector: string,
  parent: ParentNode = document,
): Found {
  const element = parent.querySelector<Found>(selector);
  if (!element) throw new Error(`No element matches ${selector}`);
  return element;
}

/** Clones a template and sets the text, never the markup, of the element at each selector. */
export function fillTemplate(
  templateSelector: string,
  textBySelector: Record<string, string>,
): DocumentFragment {
  const fragment = document.importNode(
    findElement<HTMLTemplateElement>(templateSelector).content,
    true,
  );
  for (const [selector, text] of Object.entries(textBySelector))
    findElement(selector, fragment).textContent = text;
  return fragment;
}
