in: TD
source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/chad", asOf: 2026-02 }
rules:
  - entry: visa
    note: Apply ahead, and register with the police within three days of arriving.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG ZA
