in: KM
source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/comoros", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 45
    note: Bring euros in cash for the fee.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
