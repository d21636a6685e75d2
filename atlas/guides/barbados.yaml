name: Barbados
aka: [Bridgetown]
depth: short
country: BB
region: latin-america
timeZone: America/Barbados
at: [13.0750, -59.5900]
categories: [beach]
rhythm: beach
tagline: Rum shops, cricket and two seas
expect: >-
  A coral island 34 km long, with calm water and high prices on the west coast, livelier and cheaper beaches in the south and Atlantic surf in the east.
  Every beach is public. Inland roads are narrow and poorly signed, and wearing camouflage is illegal, even for children.
highlights: [Turtles and wrecks in Carlisle Bay, Friday night at Oistins, The boulders of Bathsheba]
bestMonths: [1, 2, 3, 4, 5, 12]
nights: [5, 8]
climate:
  highC: [29, 29, 30, 30, 31, 31, 31, 31, 31, 31, 30, 29]
  lowC: [23, 23, 24, 25, 25, 26, 25, 25, 25, 25, 25, 24]
  rainDays: [11, 8, 8, 7, 8, 11, 15, 15, 14, 16, 14, 12]
closingDays: Dec 25 off
transport: { mode: car, kmh: 26, accessMinutes: 10, advice: "Drive on the left, and allow longer than the map suggests. Buses and route vans serve both resort coasts for a flat fare in Barbados dollars." }
areas:
  - { name: South Coast, at: [13.0690, -59.5700], stay: true, about: "Small hotels from Hastings to Oistins." }
  - { name: Bridgetown, at: [13.0950, -59.6130], about: "The capital and its British garrison." }
  - { name: Central uplands, at: [13.1850, -59.5700], about: "Cane fields cut by wooded gullies." }
  - { name: East Coast, at: [13.2120, -59.5220], about: "Fishing villages facing the trade wind." }
  - { name: The North, at: [13.2900, -59.5950], about: "Mahogany woods and bare sea cliffs." }
  - { name: West Coast, at: [13.1750, -59.6370], stay: true, about: "Calm bays and costly hotels around Holetown." }
hubs:
  - { name: Grantley Adams Airport, is: airport, code: BGI, at: [13.0800, -59.4880], by: taxi, minutes: 25, how: "Fares to each district are posted by the taxi rank." }
  - { name: Bridgetown Cruise Terminal, is: port, at: [13.1010, -59.6290], by: taxi, minutes: 20, how: "Shared taxis wait outside the terminal shops." }
dishes:
  - { name: cou-cou and flying fish, for: meal, about: "Cornmeal and okra under fillets stewed in tomato gravy." }
  - { name: a fish cutter, for: snack, about: "Fried fish in a salt-bread roll with yellow pepper sauce." }
  - { name: rum punch, for: drink, about: "Lime, syrup and rum finished with bitters and nutmeg." }
sights:
  - { name: Carlisle Bay, aka: [Brownes Beach], is: beach, area: Bridgetown, at: [13.0880, -59.6100], fame: 5, minutes: 180, tags: [beach, animals], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Snorkel over shallow shipwrecks", about: "Turtles feed in the marine park, and racehorses are bathed at the south end at dawn." }
  - { name: Harrison's Cave, is: nature, area: Central uplands, at: [13.1840, -59.5745], fame: 5, minutes: 110, tags: [nature, science], setting: indoor, price: 3, hours: "09:00-15:30", book: advised, kids: great,
      why: "A tram ride past underground falls", about: "Streams are still building the stalagmites in these limestone halls.", tip: "Tour days are cut back in the low season." }
  - { name: Oistins Fish Fry, is: nightlife, area: South Coast, at: [13.0635, -59.5428], fame: 5, minutes: 120, tags: [food, music, local-life], setting: outdoor, price: 0, hours: "Fr-Sa 18:00-23:30", best: evening,
      why: "Grill smoke, soca and old-time dance", about: "Half the island turns up beside the fish market on Fridays, with a gentler repeat next night." }
  - { name: Bathsheba, is: viewpoint, area: East Coast, at: [13.2135, -59.5230], fame: 4, minutes: 60, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Mushroom rocks in Atlantic foam", about: "Experts surf the Soup Bowl, but the currents rule out swimming." }
  - { name: St Nicholas Abbey, is: museum, area: The North, at: [13.2775, -59.5900], fame: 4, minutes: 130, tags: [history, architecture, food], setting: mixed, price: 3, hours: "Mo-Fr 10:00-15:30",
      why: "A Jacobean house that distils rum", about: "Built in 1658 on enslaved labour, the estate now runs a small railway to Cherry Tree Hill." }
  - { name: Hunte's Gardens, is: garden, area: Central uplands, at: [13.1930, -59.5505], fame: 4, minutes: 75, tags: [nature], setting: outdoor, price: 2, hours: "10:00-16:00", effort: moderate,
      why: "A sinkhole planted to the brim", about: "Classical music drifts among cabbage palms and hidden benches." }
  - { name: Animal Flower Cave, is: nature, area: The North, at: [13.3335, -59.6130], fame: 4, minutes: 60, tags: [nature, views], setting: mixed, price: 2, hours: "Tu-Su 10:00-15:30", effort: moderate,
      why: "Rock windows on the open ocean", about: "Steep steps reach a pool inside the cliff, which closes in heavy seas." }
  - { name: Mount Gay Visitor Centre, is: activity, area: Bridgetown, at: [13.1105, -59.6240], fame: 3, minutes: 70, tags: [food, history], setting: indoor, price: 3, hours: "Mo-Fr 09:30-15:30", book: advised, kids: no,
      why: "Tastings from a brand dated 1703", about: "A host pours young and aged rums side by side." }
  - { name: Nidhe Israel Synagogue, is: synagogue, area: Bridgetown, at: [13.0994, -59.6150], fame: 3, minutes: 60, tags: [history, religion], setting: indoor, price: 2, hours: "Mo-Fr 09:00-15:00",
      why: "Founded by refugees from Brazil", about: "A 17th-century ritual bath was found under its car park." }
  - { name: George Washington House, is: museum, area: Bridgetown, at: [13.0830, -59.6065], fame: 3, minutes: 70, tags: [history], setting: indoor, price: 2, hours: "Mo-Fr 09:00-16:00",
      why: "His lodgings on his one trip abroad", about: "The visit includes a narrow stretch of the garrison's drainage tunnels." }
  - { name: Barbados Wildlife Reserve, is: zoo, area: The North, at: [13.2675, -59.5915], fame: 3, minutes: 70, tags: [animals], setting: outdoor, price: 2, hours: "10:00-16:00", kids: great, best: afternoon,
      why: "Green monkeys arrive for lunch at two", about: "Tortoises and deer wander loose on the brick paths." }
  - { name: South Coast Boardwalk, is: viewpoint, area: South Coast, at: [13.0745, -59.5930], fame: 3, minutes: 45, tags: [views, beach], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "An easy stroll at the water's edge", about: "The planks run from Rockley Beach to Hastings, past several bars." }
  - { name: Paynes Bay, is: beach, area: West Coast, at: [13.1640, -59.6375], fame: 4, minutes: 150, tags: [beach, animals], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The calm side of the island", about: "Public paths between the villas reach the sand, and turtles feed a short way out." }
eateries:
  - { name: Champers, area: South Coast, at: [13.0725, -59.5865], cuisine: [caribbean, seafood], price: 4, serves: [lunch, dinner], diets: [vegetarian], hours: "Su-Fr 11:30-14:30,18:00-21:00; Sa 18:00-21:00", book: advised, why: "Barracuda on a terrace over the surf" }
  - { name: Cuz's Fish Shack, area: Bridgetown, at: [13.0805, -59.6105], cuisine: [bajan], price: 1, serves: [lunch], hours: "Mo-Sa 10:30-15:30", why: "Cutters from a hut at Pebbles Beach" }
  - { name: Round House, area: East Coast, at: [13.2155, -59.5260], cuisine: [caribbean], price: 3, serves: [lunch], hours: "11:30-16:00", why: "Flying fish above the breakers" }
  - { name: Café Sol, area: South Coast, at: [13.0680, -59.5765], cuisine: [mexican], price: 2, serves: [dinner, drinks], diets: [vegetarian], hours: "17:00-22:00", why: "Fajitas at the mouth of the Gap" }
