import {useEffect, useState} from 'react';

import {type FileSystem, useServices} from '@core/services';

interface FileUri {
  /** `undefined` while it is being resolved, and when the file is missing. */
  uri?: string;
  /** A restored backup holds records without their files. */
  isMissing: boolean;
}

async function resolveFileUri(
  files: FileSystem,
  path: string,
): Promise<FileUri> {
  return (await files.exists(path))
    ? {uri: await files.resolveUri(path), isMissing: false}
    : {isMissing: true};
}

export function useFileUri(path: string): FileUri {
  const {files} = useServices();
  const [fileUri, setFileUri] = useState<FileUri>({isMissing: false});
  useEffect(() => {
    let isCurrent = true;
    resolveFileUri(files, path).then(result => isCurrent && setFileUri(result));
    return () => {
      isCurrent = false;
    };
  }, [files, path]);
  return fileUri;
}
