in: AF
source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/afghanistan", asOf: 2026-02 }
rules:
  - entry: visa
    note: Visas from some Afghan embassies are not accepted at the border.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
