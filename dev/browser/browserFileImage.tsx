import type { FileImageProps } from '@fendertag/frontend/src/services/fileImage';
import type { FileStore } from '@fendertag/frontend/src/services/fileStore';
import { useEffect, useEffectEvent, useState } from 'react';

const FILL_STYLE = { position: 'absolute', inset: 0, width: '100%', height: '100%', pointerEvents: 'none' } as const;

export function createBrowserFileImage(fileStore: FileStore) {
  return function BrowserFileImage({ path, contentFit, onError }: FileImageProps) {
    const [url, setUrl] = useState<string | null>(null);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      let isCurrent = true;
      fileStore.readBytes(path).then(
        (bytes) => isCurrent && setUrl(URL.createObjectURL(new Blob([bytes]))),
        () => isCurrent && reportError(),
      );
      return () => {
        isCurrent = false;
      };
    }, [path]);
    useEffect(() => (url ? () => URL.revokeObjectURL(url) : undefined), [url]);

    if (!url) return <div data-testid="loading-state" style={FILL_STYLE} />;
    return <img alt="" src={url} data-path={path} onError={onError} style={{ ...FILL_STYLE, objectFit: contentFit }} />;
  };
}
