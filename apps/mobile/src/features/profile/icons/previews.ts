import glow from "@/assets/icons/glow-preview.png";
import greenbar from "@/assets/icons/greenbar-preview.png";
import night from "@/assets/icons/night-preview.png";
import paper from "@/assets/icons/paper-preview.png";
import stencil from "@/assets/icons/stencil-preview.png";
import type { IconId } from "@/src/features/settings/domain/settings";

export const ICON_PREVIEWS: Record<IconId, number> = { paper, night, greenbar, glow, stencil };
