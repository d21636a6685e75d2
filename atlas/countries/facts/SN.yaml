language: french
english: French and Wolof are spoken, and little English.
weekend: [6, 7]
money:
  cards: Cards work in Dakar's hotels and supermarkets.
  cash: Carry CFA francs in small notes, since change is scarce.
tipping:
  restaurants: Leave 5 to 10% in tourist restaurants.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter 500 to 1,000 francs.
emergency: { police: "17", ambulance: "1515", fire: "18" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Malaria occurs across the country, so take tablets. The yellow fever vaccine is advised, with proof if you come from a country where it occurs.
  care: Private clinics in Dakar are good, and care elsewhere is basic.
  pharmacies: Pharmacies with a green cross are reliable, unlike street sellers.
customs:
  greeting: Say salaam aleekum and ask after the family.
  dining: Eat from your own part of the shared bowl, with your right hand.
  dress: Cover shoulders and knees away from the beach.
  shopHours: Many shops pause for Friday prayers and shut on Sundays.
  alcohol: Alcohol is sold widely, but banned in the holy city of Touba.
  manners:
    - Same-sex relations are illegal, and the penalties are severe.
    - Ask before photographing people.
safety:
  overview: Senegal is mostly calm, with bag snatching in Dakar and old landmines in Casamance.
  night: Do not walk on Dakar's Corniche or beaches after dark.
  tips:
    - Stay away from demonstrations.
    - Atlantic currents are strong.
advisory:
  score: 2
  reason: The main concern is crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/senegal", asOf: 2026-08 }
transport:
  taxis: Use Yango or Heetch, or agree the fare.
  driving: Traffic keeps to the right. Do not drive between towns after dark.
