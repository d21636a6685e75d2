in: JO
source: { name: Ministry of Interior of Jordan, url: "https://moi.gov.jo", asOf: 2026-02 }
rules:
  - entry: on-arrival
    note: The Jordan Pass, bought before you arrive, covers the visa fee if you stay the minimum number of nights.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US
