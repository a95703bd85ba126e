import { type ReactNode, useEffect, useEffectEvent, useInsertionEffect, useRef } from 'react';
import { adoptPageStyles } from './page-styles';
import { watchPinch } from './pinch';
import { CannotShow, type Resize, type Stage, type ViewProps, ZOOM } from './types';

interface PagesProps extends ViewProps {
  show(stage: Stage): Promise<Resize>;
}

/** A frame that scrolls and zooms one file. It is plain DOM: part of the page in a browser, a web view on a phone. */
export function Pages(props: PagesProps): ReactNode {
  const frameRef = useRef<HTMLDivElement>(null);
  const resize = useRef<Resize>(null);
  // A pinch runs ahead of the `zoom` prop, which catches up when the fingers lift.
  const zoom = useRef(props.zoom);
  const latest = useEffectEvent(() => props);
  useInsertionEffect(adoptPageStyles, []);

  useEffect(() => {
    const frame = frameRef.current as HTMLDivElement;
    const showing = new AbortController();
    const { signal } = showing;
    const { title, mime, password, show } = latest();
    // A screen that is behind another has no size.
    const observer = new ResizeObserver(() => frame.clientWidth > 0 && resize.current?.(zoom.current));

    function follow(resizePages: Resize): void {
      if (signal.aborted) return;
      resize.current = resizePages;
      observer.observe(frame, { box: 'border-box' });
      watchPinch(frame, signal, {
        onChange(factor, around): void {
          zoom.current = Math.min(ZOOM.max, Math.max(ZOOM.min, zoom.current * factor));
          resizePages(zoom.current, around);
        },
        onEnd: () => latest().onZoom(zoom.current),
      });
    }

    function fail(error: unknown): void {
      if (!signal.aborted) latest().onProblem(error instanceof CannotShow ? error.problem : 'damaged');
    }

    let lastPage = 0;
    function onPage(page: number, pageCount: number): void {
      if (page !== lastPage) latest().onPage(page, pageCount);
      lastPage = page;
    }

    // Someone who is only looking can still read the other pages.
    function onUndrawn(): void {
      if (latest().onEnd) fail(new CannotShow('undrawn'));
    }

    show({ frame, signal, title, mime, password, onPage, onUndrawn, onEnd: () => latest().onEnd?.() }).then(
      follow,
      fail,
    );
    return () => {
      observer.disconnect();
      showing.abort();
    };
  }, []);

  useEffect(() => {
    if (zoom.current === props.zoom) return;
    zoom.current = props.zoom;
    resize.current?.(props.zoom);
  }, [props.zoom]);

  function goToEnd(): void {
    frameRef.current?.scrollTo({ top: frameRef.current.scrollHeight });
  }

  const className = props.mime === 'application/pdf' ? 'file-frame of-pages' : 'file-frame';
  return (
    // biome-ignore lint/a11y/noNoninteractiveTabindex: the arrow keys scroll it only when it has focus.
    <div ref={frameRef} role="document" aria-label={props.title} tabIndex={0} className={className}>
      <div />
      {props.onEnd && (
        <input
          type="button"
          value="End of the document"
          className="end-marker"
          onFocus={goToEnd}
          onClick={goToEnd}
        />
      )}
    </div>
  );
}
