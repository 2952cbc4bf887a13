/** On the web, Metro exports an asset as its URL. */
declare module "*.ttf" {
  const url: string;
  export default url;
}

declare module "*.css";

declare namespace NodeJS {
  interface Require {
    /** Metro's import of a whole directory of assets. Maps "./name" to the asset's URL. */
    context(
      directory: string,
      isRecursive: boolean,
      filter: RegExp,
    ): (relativePath: string) => string;
  }
}
