/** JPEG files in the app's private directory, addressed by photo id. */
export interface PhotoFiles {
  savePhoto(photoId: string, base64Jpeg: string): Promise<void>;
  /** Resolves to base64, or null if the photo is not on this phone. */
  readPhoto(photoId: string): Promise<string | null>;
  /** Resolves to a URI for `<Image>`, or null. The URI must not be stored. */
  getPhotoUri(photoId: string): Promise<string | null>;
  /** Does nothing if the photo is not on this phone. */
  removePhoto(photoId: string): Promise<void>;
}
