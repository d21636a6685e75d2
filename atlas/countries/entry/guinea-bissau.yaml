in: GW
source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/guinea-bissau", asOf: 2026-02 }
rules:
  - entry: on-arrival
    note: This is for Bissau airport. Get a visa ahead for a land border.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
