in: TO
source: { name: Government of Tonga, url: "https://www.gov.to", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 31
    note: The visitor permit is free. Have a return or onward ticket to show.
    passports: AU BR CA GB JP KR NZ SG US
  - entry: visa-free
    days: 90
    passports: AT BE BG CH CY CZ DE DK EE ES FI FR GR HR HU IT LT LU LV MT NL NO PL PT RO SE SI SK
