/** In a browser bundle, an image module holds the file's URL and its size in pixels. */
declare const image: { uri: string; width: number; height: number };

export default image;
