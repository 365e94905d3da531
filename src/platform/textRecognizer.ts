export interface TextRecognizer {
  /** Returns all the text in the image, with line breaks. It runs on the device. */
  recognizeText: (imageUri: string) => Promise<string>;
}
