in: TL
source: { name: Timor-Leste Immigration Service, url: "https://migracao.gov.tl", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 30
    note: Pay in US dollars at Dili airport. Land entry needs approval in advance.
    passports: AU BR CA CN GB IN JP KR MX NZ US ZA
  - entry: visa-free
    days: 90
    note: The days are counted in any period of 180.
    passports: AT BE BG CH CY CZ DE DK EE ES FI FR GR HR HU IT LT LU LV MT NL NO PL PT RO SE SI SK
