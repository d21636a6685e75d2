in: ST
source: { name: Migration and Borders Service of São Tomé and Príncipe, url: "https://www.smf.st", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 15
    note: Get an e-visa for a longer stay.
    passports: eu BR CA CH GB JP NO US
