import { type Circle, UNITS, ZONE_RADIUS_M } from "@route-receipt/workout";
import { Argument, InvalidArgumentError, Option } from "commander";

export function pathsArgument(): Argument {
  return new Argument("<path...>", "workout files, folders or zips");
}

export function unitsOption(): Option {
  return new Option("--units <units>", "kilometres or miles").choices(UNITS).default("km");
}

export function outOption(defaultName: string): Option {
  return new Option(
    "--out <file>",
    `a .png or .svg file to write (default: ${defaultName})`,
  ).argParser((path) => {
    if (/\.(png|svg)$/i.test(path)) return path;
    throw new InvalidArgumentError("The name must end in .png or .svg.");
  });
}

function parseZone(text: string): Circle {
  const numbers = text.split(",").map((part) => Number(part.trim() || NaN));
  const [lat, lon, radiusM] = numbers;
  const { min, max } = ZONE_RADIUS_M;
  if (numbers.length !== 3 || !numbers.every(Number.isFinite))
    throw new InvalidArgumentError("Give three numbers, such as 38.7223,-9.1393,200.");
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180)
    throw new InvalidArgumentError(
      "Latitude comes first and is within ±90; longitude is within ±180.",
    );
  if (radiusM < min || radiusM > max)
    throw new InvalidArgumentError(`The radius must be from ${min} to ${max} metres.`);
  return { lat, lon, radiusM };
}

/** Gives `zone?: Circle[]`. */
export function zoneOption(): Option {
  return new Option(
    "--zone <lat,lon,metres>",
    "hide the route near this place; may be repeated",
  ).argParser((text, zones: Circle[] = []) => [...zones, parseZone(text)]);
}
