declare module 'aircodes' {
  const aircodes: {
    /** Those with the text in any field, so all of them for an empty text. */
    findAirport(text: string): { iata: string; name: string; city: string; country: string }[];
    findAirline(text: string): { iata: string; name: string }[];
  };
  export default aircodes;
}
