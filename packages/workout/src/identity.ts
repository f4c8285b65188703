import { v5 as nameBasedUuid } from "uuid";

const ID_NAMESPACE = "6f0c7b1e-52d4-4f6b-9c3a-8e21d7a4b590";

/** The same name always gives the same id. Ids are printed, so a name must never hold a place. */
export function stableId(name: string): string {
  return nameBasedUuid(name, ID_NAMESPACE);
}

export function barcodeValueOf(id: string): string {
  return id.replaceAll("-", "").slice(0, 12).toUpperCase();
}
