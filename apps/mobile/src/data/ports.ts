import { createContext } from 'react';
import type { DevicePorts } from '../ports/device-ports';
import type { BackendPort } from './backend';
import { useProvided } from './use-provided';

export interface Ports extends DevicePorts {
  backend: BackendPort;
  /** Who runs that backend, and so answers for users' data. */
  operator: { name: string; contact: string };
}

export const PortsContext = createContext<Ports | null>(null);

export function usePorts(): Ports {
  return useProvided(PortsContext);
}
