in: GQ
source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/equatorial-guinea", asOf: 2026-02 }
rules:
  - entry: e-visa
    note: Apply online with an invitation or a hotel booking.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
