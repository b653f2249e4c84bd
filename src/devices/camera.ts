import type {ComponentType, Ref} from 'react';
import type {PermissionState} from './permission';

export const MAX_PHOTO_BYTES = 200_000;

export interface ScannerViewProps {
  /** Set to false while the view is covered, to release the camera. */
  isActive: boolean;
  /** Debounced: a code must leave the frame to fire again. */
  onCodeScanned(code: string): void;
  onError(error: Error): void;
}

export interface PhotoViewHandle {
  /** Resolves to a base64 JPEG of at most MAX_PHOTO_BYTES once decoded. */
  capturePhoto(): Promise<string>;
}

export interface PhotoViewProps {
  ref: Ref<PhotoViewHandle>;
  isActive: boolean;
  onError(error: Error): void;
}

/** Both views fill their parent, and require a granted permission. */
export interface Camera {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  ScannerView: ComponentType<ScannerViewProps>;
  PhotoView: ComponentType<PhotoViewProps>;
}
