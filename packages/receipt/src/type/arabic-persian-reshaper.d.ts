declare module "arabic-persian-reshaper" {
  const shapers: { PersianShaper: { convertArabic(text: string): string } };
  export default shapers;
}
