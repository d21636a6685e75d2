in: GP MQ GF RE YT BL MF PM PF NC WF
source: { name: France-Visas, url: "https://france-visas.gouv.fr", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Overseas France is outside the Schengen area, so these days are counted separately.
    passports: AU CA GB JP KR MX NZ SG US
  - entry: visa-free
    note: Carry a passport, since many flights stop in other countries.
    passports: eu CH IS LI NO
