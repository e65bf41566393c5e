import { useEffect, useState } from 'react';
import { usePorts } from '../../data/ports';
import { UploadList, type UploadListOptions } from './upload-list';

/** A list of uploads that runs while its screen is open. The options are read once. */
export function useUploads(options: Omit<UploadListOptions, 'ports'>): UploadList {
  const ports = usePorts();
  const [uploads] = useState(() => new UploadList({ ...options, ports }));
  useEffect(() => uploads.open(), [uploads]);
  return uploads;
}
