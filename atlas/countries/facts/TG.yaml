language: french
english: French is the common language, and little English is spoken.
weekend: [6, 7]
money:
  cards: Cards work in Lomé's larger hotels.
  cash: Carry CFA francs in small notes, and euros to change.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "117", ambulance: "8200", fire: "118" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: You need a yellow fever certificate to enter. Malaria occurs across the country, so take tablets.
  care: Care is limited outside Lomé. Take insurance that covers a medical flight out.
  pharmacies: Use licensed pharmacies rather than street sellers.
customs:
  greeting: Greet the chief when you visit a village.
  dining: Eat and pass food with your right hand.
  dress: Dress modestly.
  shopHours: Shops close for a long lunch.
  alcohol: Millet beer is drunk from a calabash.
  manners:
    - Same-sex relations are illegal.
safety:
  overview: The south is mostly calm, but avoid the Savanes region.
  night: Stay off Lomé's beach after dark.
  tips:
    - Sea currents are deadly.
advisory:
  score: 2
  reason: The main concerns are crime and terrorism in the north.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/togo", asOf: 2026-08 }
transport:
  taxis: Use the Gozem app in Lomé.
  driving: Traffic keeps to the right. Do not drive between towns after dark.
