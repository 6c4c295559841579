declare module 'zipcodes' {
  interface ZipRecord {
    zip: string;
    city: string;
    state: string;
    latitude: number;
    longitude: number;
  }

  const zipcodes: { codes: Record<string, ZipRecord> };
  export default zipcodes;
}
