in: CV
source: { name: Cabo Verde EASE, url: "https://www.ease.gov.cv", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 30
    note: Register online and pay the airport security fee at least five days ahead.
    passports: eu BR CA CH GB NO US
  - entry: on-arrival
    days: 30
    note: Register online and pay the airport security fee at least five days ahead.
    passports: AU JP
