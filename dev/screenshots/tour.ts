import type { Driver } from '../preview/driver';

export interface TourDriver extends Driver {
  capture(name: string): Promise<void>;
}
