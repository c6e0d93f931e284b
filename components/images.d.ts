/** An imported image, as Metro gives it on the web. */
declare module '*.png' {
  const image: { uri: string };
  export default image;
}
