language: swahili
english: English is official and widely spoken.
weekend: [6, 7]
money:
  cards: Cards work in hotels and malls. M-Pesa mobile money pays for everything else.
  cash: Carry shillings for tips. Older US dollar notes are refused.
tipping:
  restaurants: Leave about 10% in restaurants.
  taxis: Round a taxi fare up.
  hotels: Give a porter about 200 shillings, and a safari guide US$10 to US$20 a day.
emergency: { police: "999", ambulance: "999", fire: "999", note: 112 also works. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Malaria occurs in most areas outside central Nairobi. The yellow fever vaccine is advised, with proof if you come from a country where it occurs.
  care: Private hospitals in Nairobi are good. Insure for air evacuation on safari.
  pharmacies: Use a chain such as Goodlife.
customs:
  greeting: Shake hands and ask how someone is before anything else.
  dining: Wash your hands, and eat ugali with the right one.
  dress: Cover shoulders and knees in coastal towns, and avoid camouflage.
  shopHours: Malls open daily, and small shops shut on Sundays.
  alcohol: Avoid home-brewed spirits.
  smoking: Smoking in the street is illegal outside marked zones.
  manners:
    - Plastic carrier bags are banned, so pack none.
    - Same-sex relations are illegal.
safety:
  overview: Safari areas are generally safe, but avoid the Somali border and the coast north of Malindi by road.
  night: Do not walk in Nairobi or Mombasa after dark.
  tips:
    - Keep your phone away from car windows.
    - Stay away from protests.
advisory:
  score: 2
  reason: The main concerns are terrorism and crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/kenya", asOf: 2026-08 }
transport:
  taxis: Uber and Bolt work in the cities.
  driving: Traffic keeps to the left. Do not drive between towns after dark.
  trains: The Madaraka Express links Nairobi and Mombasa, and needs booking.
