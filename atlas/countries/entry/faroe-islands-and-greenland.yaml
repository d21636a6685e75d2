in: FO GL
source: { name: Danish Immigration Service, url: "https://www.nyidanmark.dk", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Bring a passport, since this is outside the EU and the Schengen area.
    passports: AT AU BE BG BR CA CH CY CZ DE EE ES FR GB GR HR HU IE IT JP KR LT LU LV MT MX NL NZ PL PT RO SG SI SK US
  - entry: visa-free
    passports: DK FI IS NO SE
  - entry: visa
    note: A Schengen visa is not enough. Ask a Danish consulate for one that names this territory.
    passports: CN IN ZA
