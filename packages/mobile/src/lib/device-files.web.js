const readBlob = async (uri) => (await fetch(uri)).blob();

export const sizeOfFile = async (uri) => (await readBlob(uri)).size;

export const forgetFile = (uri) => URL.revokeObjectURL(uri);

/** A browser's copies go with the page. */
export async function forgetTemporaryFiles() {}

export const asFormPart = async ({ uri, name, type }) =>
  new File([await readBlob(uri)], name, { type });

/** Downloads bytes as a file. */
export async function handOverFile(bytes, { name, type }) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

let printFrame;

/** Opens the browser's print dialog, which also saves as PDF. */
export async function handOverPage(source, name) {
  // Not every browser waits in print(), so a frame stays until the next one is needed.
  printFrame?.remove();
  const frame = Object.assign(document.createElement('iframe'), { title: name, srcdoc: source });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  printFrame = frame;

  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await frame.contentDocument.fonts.ready;
  frame.contentWindow.print();
}
