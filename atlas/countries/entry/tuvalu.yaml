in: TV
source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/tuvalu", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 30
    note: Have a return or onward ticket to show.
    passports: AU BR CA CN GB IN JP KR MX NZ SG US ZA
  - entry: visa-free
    days: 90
    passports: AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IT LT LU LV MT NL PL PT RO SE SI SK
