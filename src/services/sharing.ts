export interface Sharing {
  shareFile(path: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
  saveVideoToPhotos(path: string): Promise<'saved' | 'denied'>;
}
