in: SB
source: { name: Solomon Islands Immigration, url: "https://immigration.gov.sb", asOf: 2026-02 }
rules:
  - entry: on-arrival
    note: Have a return or onward ticket to show.
    passports: AU BR CA GB JP KR NZ SG US
  - entry: visa-free
    days: 90
    passports: AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IT LT LU LV MT NL PL PT RO SE SI SK
