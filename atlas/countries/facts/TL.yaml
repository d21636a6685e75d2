language: portuguese
english: Tetum is the everyday language, and some English is spoken in Dili.
weekend: [6, 7]
money:
  cards: Few places take cards, and many cash machines accept only Visa.
  cash: The US dollar is the currency. Bring small, recent notes.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "112", ambulance: "110", fire: "115" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue and rabies occur.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are few outside Dili.
customs:
  greeting: Say bondia and shake hands.
  dining: Wait to be invited before eating or drinking.
  dress: Cover shoulders and knees.
  shopHours: Many shops shut on Sundays.
  alcohol: Beer is widely sold. Avoid homemade palm spirit.
  manners:
    - Ask before approaching a sacred house.
safety:
  overview: Most visits are calm, though gang fights occur in Dili.
  night: Do not walk alone after dark.
  tips:
    - Saltwater crocodiles live along the coast.
advisory:
  score: 2
  reason: The main concerns are crime and occasional unrest.
  source: { name: Government of Canada, url: "https://travel.gc.ca/travelling/advisories", asOf: 2026-08 }
transport:
  taxis: Blue taxis have meters, and yellow ones need an agreed fare.
  driving: Traffic keeps to the left. Roads wash out in the rains.
