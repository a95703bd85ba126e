import { GUTTER, type Resize, type Stage } from './types';

export async function showPicture(bytes: Uint8Array, stage: Stage): Promise<Resize> {
  const { frame, signal } = stage;
  const picture = new Image();
  const url = URL.createObjectURL(new Blob([bytes as BlobPart], { type: stage.mime }));
  Object.assign(picture, { src: url, alt: stage.title, draggable: false });
  await picture.decode().finally(() => URL.revokeObjectURL(url));
  signal.throwIfAborted();
  frame.firstElementChild?.replaceChildren(picture);
  stage.onPage(1, 1);

  return (zoom, [x, y] = [frame.clientWidth / 2, frame.clientHeight / 2]) => {
    const { naturalWidth, naturalHeight } = picture;
    const across = (frame.offsetWidth - 2 * GUTTER) / naturalWidth;
    const down = (frame.offsetHeight - 2 * GUTTER) / naturalHeight;
    const { offsetLeft, offsetTop, width } = picture;
    const [intoX, intoY] = [frame.scrollLeft + x - offsetLeft, frame.scrollTop + y - offsetTop];
    picture.width = Math.max(1, Math.floor(naturalWidth * Math.min(1, across, down) * zoom));
    const growth = picture.width / width;
    frame.scrollTo(picture.offsetLeft + intoX * growth - x, picture.offsetTop + intoY * growth - y);
  };
}
