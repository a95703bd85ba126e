import { fromByteArray } from 'base64-js';
import { useRef, useState } from 'react';
import type { Picture } from '@/platform/picture.types';
import type { TurnedPicture } from './join-pages';

export const MAX_PAGES = 30;

export interface ScannedPage extends Picture, Pick<TurnedPicture, 'turnDegrees'> {
  id: number;
  /** A data address, so that no plain copy is written for the preview. */
  uri: string;
}

export interface ScannedPages {
  all: ScannedPage[];
  /** The place of the page that is on show, which every change below applies to. */
  index: number;
  select(index: number): void;
  add(pictures: Picture[]): void;
  replace(pictures: Picture[]): void;
  rotate(): void;
  move(by: -1 | 1): void;
  remove(): void;
}

export function usePages(): ScannedPages {
  const [{ all, index }, setState] = useState({ all: [] as ScannedPage[], index: 0 });
  const lastId = useRef(0);

  function toPage(picture: Picture): ScannedPage {
    lastId.current += 1;
    const uri = `data:${picture.mime};base64,${fromByteArray(picture.bytes)}`;
    return { ...picture, id: lastId.current, uri, turnDegrees: 0 };
  }

  function splice(start: number, count: number, pages: ScannedPage[], shown = start): void {
    const next = [...all];
    next.splice(start, count, ...pages);
    setState({ all: next, index: Math.max(0, Math.min(shown, next.length - 1)) });
  }

  return {
    all,
    index,
    select: (chosen) => setState({ all, index: chosen }),
    add: (pictures) => splice(all.length, 0, pictures.map(toPage)),
    replace: (pictures) => splice(index, 1, pictures.map(toPage)),
    remove: () => splice(index, 1, []),
    rotate(): void {
      const page = all[index];
      if (page) splice(index, 1, [{ ...page, turnDegrees: (page.turnDegrees + 90) % 360 }]);
    },
    move(by): void {
      const first = Math.min(index, index + by);
      if (all[index + by]) splice(first, 2, all.slice(first, first + 2).reverse(), index + by);
    },
  };
}
