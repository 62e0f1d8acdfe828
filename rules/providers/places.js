import { foldSearch } from '../common/input.js';

/** Kilometres in a degree of latitude. */
export const KM_PER_DEGREE = 111.195;
const CITY_RADIUS_KM = 60;

const CITIES = [
  ['Riyadh', 'الرياض', 24.71, 46.68],
  ['Jeddah', 'جدة', 21.54, 39.17],
  ['Makkah', 'مكة المكرمة', 21.42, 39.83],
  ['Madinah', 'المدينة المنورة', 24.47, 39.61],
  ['Dammam', 'الدمام', 26.43, 50.1],
  ['Khobar', 'الخبر', 26.28, 50.21],
  ['Jubail', 'الجبيل', 27.0, 49.66],
  ['Al Ahsa', 'الأحساء', 25.38, 49.59],
  ['Taif', 'الطائف', 21.27, 40.42],
  ['Yanbu', 'ينبع', 24.09, 38.06],
  ['Tabuk', 'تبوك', 28.38, 36.57],
  ['Buraydah', 'بريدة', 26.33, 43.97],
  ['Hail', 'حائل', 27.52, 41.69],
  ['Abha', 'أبها', 18.22, 42.51],
  ['Jazan', 'جازان', 16.89, 42.55],
  ['Najran', 'نجران', 17.49, 44.13],
  ['Abu Dhabi', 'أبوظبي', 24.45, 54.38],
  ['Al Ain', 'العين', 24.21, 55.74],
  ['Dubai', 'دبي', 25.2, 55.27],
  ['Sharjah', 'الشارقة', 25.35, 55.42],
  ['Ajman', 'عجمان', 25.41, 55.48],
  ['Ras Al Khaimah', 'رأس الخيمة', 25.79, 55.94],
  ['Fujairah', 'الفجيرة', 25.13, 56.33],
  ['Kuwait City', 'مدينة الكويت', 29.38, 47.98],
  ['Manama', 'المنامة', 26.22, 50.59],
  ['Doha', 'الدوحة', 25.29, 51.53],
  ['Muscat', 'مسقط', 23.59, 58.41],
  ['Sohar', 'صحار', 24.35, 56.71],
  ['Nizwa', 'نزوى', 22.93, 57.53],
  ['Salalah', 'صلالة', 17.02, 54.09],
].map(([city, cityAr, lat, lng]) => ({ city, cityAr, lat, lng }));

const roughKm = (a, b) =>
  KM_PER_DEGREE * Math.hypot(a.lat - b.lat, (a.lng - b.lng) * Math.cos((a.lat * Math.PI) / 180));

/**
 * A provider's city in both languages. A Gulf city named in either language gets its one spelling;
 * with none named, it is the nearest within 60 km, so that the city search finds the provider.
 */
export function cityOf(provider) {
  const named = [provider.city, provider.cityAr].filter(Boolean);
  const spellings = named.map(foldSearch);
  const [known] = named.length
    ? CITIES.filter(({ city, cityAr }) =>
        [city, cityAr].some(name => spellings.includes(foldSearch(name))),
      )
    : CITIES.filter(city => roughKm(city, provider) <= CITY_RADIUS_KM).sort(
        (a, b) => roughKm(a, provider) - roughKm(b, provider),
      );
  return {
    city: known?.city ?? named[0] ?? null,
    cityAr: known?.cityAr ?? provider.cityAr ?? null,
  };
}
