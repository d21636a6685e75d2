name: Galápagos
aka: [Galapagos Islands, Puerto Ayora, Santa Cruz Island]
depth: short
country: EC
region: latin-america
timeZone: Pacific/Galapagos
at: [-0.7455, -90.3130]
categories: [adventure]
rhythm: nature
tagline: Animals that never learnt to run
expect: >-
  This guide covers a stay on land at Puerto Ayora on Santa Cruz, where sea lions sleep on the benches and day boats leave for empty islands.
  You need a transit card before flying and a large park fee in cash on landing. The sea is warm from January to May, then cooler and rough. Keep two metres from every animal.
highlights: [Giant tortoises grazing wild, Marine iguanas on Tortuga Bay, Blue-footed boobies on North Seymour]
bestMonths: [1, 2, 3, 4, 5, 6, 12]
nights: [5, 8]
climate:
  highC: [29, 30, 31, 30, 29, 27, 25, 25, 25, 25, 26, 27]
  lowC: [23, 23, 23, 23, 23, 22, 20, 19, 19, 20, 21, 22]
  rainDays: [7, 7, 7, 5, 4, 5, 7, 6, 6, 6, 5, 6]
transport: { mode: taxi, kmh: 35, accessMinutes: 7, advice: "Taxis are white pick-ups, hired by the half day for the highlands. Water taxis cross the harbour for a dollar or so. Boat trips need a licensed guide and include the road transfer." }
areas:
  - { name: Puerto Ayora, at: [-0.7450, -90.3130], stay: true, about: "The islands' largest town, around Academy Bay." }
  - { name: The Highlands, at: [-0.6650, -90.3900], about: "Misty farms and forest in the middle of Santa Cruz." }
  - { name: East shore, at: [-0.6940, -90.2220], about: "Dry scrub at the end of the road through Bellavista." }
hubs:
  - { name: Baltra Airport, aka: [Seymour Airport], is: airport, code: GPS, at: [-0.4540, -90.2660], by: taxi, minutes: 90, how: "Take the shuttle bus to the channel, the ferry across it, then a taxi or bus over the island." }
  - { name: Puerto Ayora pier, is: port, at: [-0.7478, -90.3125], by: walk, minutes: 5, how: "Speedboats from Isabela and San Cristóbal take about two hours." }
dishes:
  - { name: grilled brujo, for: meal, about: "Red scorpionfish, cooked whole over coals." }
  - { name: encebollado, for: meal, about: "A morning soup of tuna, cassava and pickled onion." }
  - { name: a bolón, for: snack, about: "A fist-sized ball of plantain with cheese or pork." }
sights:
  - { name: Tortuga Bay, is: beach, area: Puerto Ayora, at: [-0.7470, -90.3200], fame: 5, minutes: 220, tags: [beach, animals], setting: outdoor, price: 0, hours: "06:00-17:00", best: morning, effort: moderate,
      why: "Black iguanas on flour-white sand", about: "A paved path runs 2.5 km through tree cactus, with no water on sale at the end.", tip: "The first beach has rip currents; swim in the lagoon beyond it." }
  - { name: El Chato tortoise reserve, is: nature, area: The Highlands, at: [-0.6720, -90.4310], fame: 5, minutes: 100, tags: [animals, nature], setting: outdoor, price: 1, hours: "08:00-17:00", kids: great,
      why: "Giants wallowing in muddy ponds", about: "They cross this ranch freely on their migration, and boots are lent." }
  - { name: North Seymour day boat, is: boat, area: Puerto Ayora, at: [-0.7470, -90.3130], fame: 5, minutes: 480, tags: [animals, nature], setting: outdoor, price: 4, hours: "07:45-16:00", book: required, best: morning, effort: moderate,
      why: "Dancing boobies and frigatebirds", about: "A stony trail passes right between the nests.", tip: "Each boat has set days and collects around eight, so fix this first." }
  - { name: Charles Darwin Research Station, is: museum, area: Puerto Ayora, at: [-0.7422, -90.3040], fame: 4, minutes: 100, tags: [science, animals], setting: mixed, price: 1, hours: "08:00-17:00", kids: great,
      why: "Hatchlings and Lonesome George", about: "A guide takes you through the park's breeding pens to the scientists' exhibition hall." }
  - { name: Las Grietas, is: nature, area: Puerto Ayora, at: [-0.7478, -90.3125], fame: 4, minutes: 140, tags: [nature, adventure], setting: outdoor, price: 1, hours: "08:00-16:00", effort: moderate,
      why: "Swim along a crack in the lava", about: "Cross from the pier by water taxi and walk past the salt pans to join a guided group." }
  - { name: Santa Fe snorkelling boat, is: boat, area: Puerto Ayora, at: [-0.7478, -90.3125], fame: 4, minutes: 420, tags: [animals, adventure], setting: outdoor, price: 4, hours: "07:45-15:00", book: required, best: morning,
      why: "Young sea lions come to play", about: "An hour's crossing ends in a sheltered turquoise bay." }
  - { name: Los Gemelos, is: viewpoint, area: The Highlands, at: [-0.6255, -90.3850], fame: 3, minutes: 40, tags: [nature, views], setting: outdoor, price: 0, hours: "06:00-18:00",
      why: "Twin pits in a forest of daisy trees", about: "The ground fell into emptied magma chambers on either side of the road." }
  - { name: Pelican Bay fish market, is: market, area: Puerto Ayora, at: [-0.7432, -90.3098], fame: 3, minutes: 25, tags: [animals, local-life], setting: outdoor, price: 0, hours: "Mo-Sa 07:00-14:00", best: morning, kids: great,
      why: "A sea lion first in the queue", about: "Herons and pelicans crowd the one counter as tuna is cut." }
  - { name: El Garrapatero, is: beach, area: East shore, at: [-0.6940, -90.2220], fame: 3, minutes: 150, tags: [beach, animals], setting: outdoor, price: 0, hours: "08:00-16:30",
      why: "Calm shallows, sometimes flamingos", about: "Book your taxi back, and leave the poisonous little apples on the trees alone." }
  - { name: Laguna de las Ninfas, is: nature, area: Puerto Ayora, at: [-0.7475, -90.3165], fame: 2, minutes: 25, tags: [nature], setting: outdoor, price: 0, hours: "07:00-17:00",
      why: "A still green pool among mangroves", about: "The short boardwalk is five minutes from the harbour." }
  - { name: The pier after dark, is: viewpoint, area: Puerto Ayora, at: [-0.7480, -90.3120], fame: 3, minutes: 30, tags: [animals], setting: outdoor, price: 0, hours: "24/7", best: evening, kids: great,
      why: "Baby sharks under the lamps", about: "Blacktips and golden rays hunt the fish drawn to the light." }
eateries:
  - { name: Los Kioskos, area: Puerto Ayora, at: [-0.7443, -90.3158], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "12:00-22:00", why: "Grills down Calle Charles Binford" }
  - { name: Galápagos Deli, area: Puerto Ayora, at: [-0.7455, -90.3138], cuisine: [cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "Tu-Su 07:30-21:00", why: "Pizza, sandwiches and house ice cream" }
  - { name: Isla Grill, area: Puerto Ayora, at: [-0.7422, -90.3088], cuisine: [seafood, grill], price: 3, serves: [lunch, dinner], hours: "12:30-21:30", why: "Seared tuna on Avenida Darwin" }
