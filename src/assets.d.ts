declare module "*.png" {
  const assetModule: number;
  export default assetModule;
}
