in: AT AX BE BG CZ DE DK EE ES FI FR GR HR HU IT LT LU LV MT NL PL PT RO SE SI SK efta
source: { name: European Commission, url: "https://home-affairs.ec.europa.eu/policies/schengen/visa-policy_en", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: You have freedom of movement, and a national identity card will do instead of a passport.
    passports: eu efta
  - entry: visa-free
    days: 90
    passports: AD MC SM VA
  - entry: visa-free
    days: 90
    note: >-
      The 90 days are counted across the whole Schengen area in any 180, and your passport must be under ten years old
      and valid for three months after you leave. An online authorisation, ETIAS, is being brought in, so check whether
      it applies to your dates.
    passports: >-
      AE AG AR AU BB BN BR BS CA CL CO CR DM FM GB GD GT HK HN IL JP KI KN KR LC MH MO MU MX MY NI NZ PA PE PW PY
      SB SC SG SV TL TO TT TV TW US UY VC VE WS
  - entry: visa-free
    days: 90
    note: >-
      This holds only for a biometric passport, and the 90 days are counted across the whole Schengen area in any 180.
      An online authorisation, ETIAS, is being brought in, so check whether it applies to your dates.
    passports: AL BA GE MD ME MK RS UA XK
  - entry: visa
    note: >-
      Apply for a Schengen visa to the country where you will stay longest, between six months and 15 days before you go.
      Appointments can take weeks to get. A residence permit from a Schengen country does instead.
    passports: >-
      AF AM AO AZ BD BF BH BI BJ BO BT BW BY BZ CD CF CG CI CM CN CU CV DJ DO DZ EC EG ER ET FJ GA GH GM GN GQ GW GY
      HT ID IN IQ IR JM JO KE KG KH KM KP KW KZ LA LB LK LR LS LY MA MG ML MM MN MR MV MW MZ NA NE NG NP OM PG PH PK
      PS QA RU RW SA SD SL SN SO SR SS ST SY SZ TD TG TH TJ TM TN TR TZ UG UZ VN VU YE ZA ZM ZW
