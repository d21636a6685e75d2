in: GM
source: { name: Gambia Immigration Department, url: "https://gid.gov.gm", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: Bring cash for the airport security fee, charged both ways.
    passports: AU BE CA DE DK FI GB IE IT NL NO NZ SE
  - entry: on-arrival
    note: Bring cash for the visa and the airport security fee.
    passports: US
