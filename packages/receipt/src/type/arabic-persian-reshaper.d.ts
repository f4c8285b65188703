declare module "arabic-persian-reshaper" {
  const shapers: { ArabicShaper: { convertArabic(text: string): string } };
  export default shapers;
}
