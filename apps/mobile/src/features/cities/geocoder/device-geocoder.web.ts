export { listGeocoder as deviceGeocoder } from "./list-geocoder";
