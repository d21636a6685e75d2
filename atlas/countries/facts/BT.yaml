english: English is the language of schools and is widely spoken.
weekend: [6, 7]
money:
  cards: Cards work in larger hotels and craft shops, but not reliably.
  cash: Carry ngultrum, and US dollars to change.
  taxes: Visitors pay a nightly Sustainable Development Fee.
tipping:
  restaurants: Restaurants often add 10%, and nothing more is needed.
  taxis: Give a tour driver about US$10 a day, and a guide a little more.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "113", ambulance: "112", fire: "110" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Rabies occurs, and malaria rarely in the far south.
  care: Hospitals are basic outside Thimphu. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are few. Bring all the medicine that you will need.
customs:
  greeting: Say kuzuzangpo la with a slight bow.
  dining: Chillies are eaten as a vegetable, so ask for mild.
  dress: Wear long sleeves and long trousers in dzongs, and remove hats.
  shopHours: Shops open daily until about 8 pm.
  alcohol: The drinking age is 18.
  smoking: Tobacco is taxed on entry, and smoking is banned in public places.
  manners:
    - Take no photographs inside temples.
    - Walk clockwise around shrines, and speak respectfully of the king.
safety:
  overview: Bhutan has very little crime.
  night: Towns are quiet at night, apart from stray dogs.
  tips:
    - Get used to the altitude before climbing to the Tiger's Nest.
    - Leave a spare day for delayed flights at Paro.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/bhutan", asOf: 2026-08 }
transport:
  taxis: Most visitors travel with a guide and driver.
  driving: Traffic keeps to the left. Roads are slow and prone to landslides in summer.
