english: English is official and widely spoken.
weekend: [6, 7]
money:
  cards: Few places take cards.
  cash: Bring pounds or euros to change into dalasis.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter 50 to 100 dalasis.
emergency: { police: "117", ambulance: "116", fire: "118" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Malaria occurs across the country, so take tablets. The yellow fever vaccine is advised, with proof if you come from a country where it occurs.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are mostly on the coast.
customs:
  greeting: Say salaam aleekum.
  dining: Eat and pass food with your right hand.
  dress: Cover up away from the beach.
  shopHours: Shops close for Friday prayers.
  alcohol: Alcohol is sold in tourist areas.
  manners:
    - Same-sex relations are illegal, and the penalties are severe.
safety:
  overview: Resorts are mostly calm, though touts are persistent.
  night: Stay off beaches after dark.
  tips:
    - The Banjul ferry is often overcrowded.
advisory:
  score: 2
  reason: The main concern is crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/travelling/advisories", asOf: 2026-08 }
transport:
  taxis: Green tourist taxis have set fares, and yellow ones are shared.
  driving: Traffic keeps to the right. Checkpoints are frequent.
