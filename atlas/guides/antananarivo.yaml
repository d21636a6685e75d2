name: Antananarivo
aka: [Tana, Tananarive]
depth: short
country: MG
region: africa
timeZone: Indian/Antananarivo
at: [-18.9110, 47.5245]
categories: [city]
tagline: Brick hills above the rice fields
expect: >-
  Madagascar's capital climbs a granite ridge in tall red houses and long staircases, with paddies reaching into town.
  Poverty is stark and traffic barely moves. Never walk after dark, and read official advice first, since unrest brought a military takeover in 2025.
highlights: [The queen's palace on the summit, The sacred hill of Ambohimanga, A first sight of sifakas]
bestMonths: [4, 5, 6, 7, 8, 9, 10]
nights: [2, 3]
climate:
  highC: [27, 27, 26, 26, 24, 22, 21, 22, 24, 26, 27, 27]
  lowC: [17, 17, 17, 15, 13, 11, 10, 10, 11, 13, 15, 17]
  rainDays: [18, 16, 14, 6, 3, 2, 2, 2, 1, 6, 11, 17]
closingDays: Jan 1,Jun 26,Dec 25 off
transport:
  mode: taxi
  kmh: 13
  accessMinutes: 8
  advice: "Bargain before boarding the cream-coloured Renault and Citroën taxis, or hire a driver by the day. Carry ariary in cash."
  links: [[Isoraka, Ambohimanga, taxi, 75], [Isoraka, Katsaoka, taxi, 75], [Haute-Ville, Ambohimanga, taxi, 80], [Haute-Ville, Katsaoka, taxi, 80], [Ambohimanga, Katsaoka, taxi, 130]]
areas:
  - { name: Isoraka, aka: [Analakely], at: [-18.9100, 47.5235], stay: true, about: "Guesthouses on the slope above the commercial centre." }
  - { name: Haute-Ville, at: [-18.9220, 47.5315], about: "The royal ridge." }
  - { name: Ivandry, at: [-18.8760, 47.5240], about: "Offices and lakes on the northern plain." }
  - { name: Ambohimanga, at: [-18.7605, 47.5625], about: "The Merina dynasty's home village." }
  - { name: Katsaoka, at: [-18.9530, 47.3590], about: "River country on the road west." }
hubs:
  - { name: Ivato Airport, is: airport, code: TNR, at: [-18.8000, 47.4750], by: taxi, minutes: 60, how: "Have your hotel send a car, above all for night arrivals." }
dishes:
  - { name: romazava, for: meal, about: "Zebu broth with greens that make the tongue tingle." }
  - { name: ravitoto, for: meal, about: "Pounded cassava leaves with fat pork, over a heap of rice." }
  - { name: mofo gasy, for: snack, diets: [vegetarian], about: "Small sweet rice cakes cooked in moulds at dawn." }
sights:
  - { name: Rova of Antananarivo, aka: [Queen's Palace, Manjakamiadana], is: palace, area: Haute-Ville, at: [-18.9237, 47.5321], fame: 5, minutes: 90, tags: [history, views], setting: mixed, price: 2, hours: "Tu-Su 09:00-16:30", effort: moderate,
      why: "A royal compound risen from its ashes", about: "The four-towered palace burnt in 1995 and has reopened as a museum beside the kings' tombs." }
  - { name: Royal Hill of Ambohimanga, is: palace, area: Ambohimanga, at: [-18.7600, 47.5628], fame: 5, minutes: 110, tags: [history, religion, views], setting: mixed, price: 1, hours: "09:00-16:30", effort: moderate,
      why: "A king's one-room wooden house", about: "Its walls were bound with egg white, and pilgrims still leave offerings." }
  - { name: Lemurs' Park, is: zoo, area: Katsaoka, at: [-18.9530, 47.3590], fame: 4, minutes: 100, tags: [animals, nature], setting: outdoor, price: 2, hours: "Tu-Su 09:00-16:00", kids: great,
      why: "Sifakas loose in a riverside garden", about: "Guides find half a dozen species, many of them confiscated pets." }
  - { name: Andohalo, is: quarter, area: Haute-Ville, at: [-18.9175, 47.5305], fame: 4, minutes: 60, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "Nobles' verandas and a cliff cathedral", about: "Sovereigns once addressed the people from this hollow in the ridge." }
  - { name: Museum of Photography, aka: [Musée de la Photographie de Madagascar], is: museum, area: Haute-Ville, at: [-18.9205, 47.5320], fame: 4, minutes: 60, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Su 09:30-17:00",
      why: "The island in pictures, 1860 to 1960", about: "Short films play in a former mayor's house with a garden café." }
  - { name: Analakely Market, is: market, area: Isoraka, at: [-18.9075, 47.5265], fame: 3, minutes: 45, tags: [food, local-life], setting: mixed, price: 0, hours: "Mo-Sa 07:00-16:00", best: morning,
      why: "Lychees under tiled pavilions", about: "Thieves are skilled here, so go with empty pockets and preferably a guide." }
  - { name: Fondation H, is: gallery, area: Isoraka, at: [-18.9080, 47.5280], fame: 3, minutes: 55, tags: [art], setting: indoor, price: 0, hours: "Tu-Sa 10:00-17:00",
      why: "African art in the old post office", about: "One ambitious show at a time fills the restored brick building." }
  - { name: Tsarasaotra Park, is: nature, area: Ivandry, at: [-18.8710, 47.5260], fame: 3, minutes: 70, tags: [animals, nature], setting: outdoor, price: 1, hours: "08:00-16:30", book: advised,
      why: "A walled lake white with egrets", about: "Rare ducks and herons breed on this private estate." }
  - { name: Tsimbazaza Zoo, aka: [Botanical and Zoological Garden of Tsimbazaza], is: zoo, area: Haute-Ville, at: [-18.9300, 47.5265], fame: 2, minutes: 80, tags: [animals, science], setting: outdoor, price: 1, hours: "09:00-16:30",
      why: "Native palms and elephant-bird bones", about: "The planting is good, though the cages are dated." }
  - { name: Avenue de l'Indépendance, is: quarter, area: Isoraka, at: [-18.9045, 47.5220], fame: 3, minutes: 30, tags: [architecture], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "French arcades ending at a station", about: "Soarano's clock tower has closed the view since 1910; leave if a rally gathers." }
eateries:
  - { name: Sakamanga, area: Isoraka, at: [-18.9090, 47.5205], cuisine: [french, malagasy], price: 2, serves: [lunch, dinner], hours: "12:00-14:30,18:30-22:00", book: advised, why: "Zebu steak among old photographs" }
  - { name: La Varangue, area: Isoraka, at: [-18.9120, 47.5240], cuisine: [french], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:00-14:00,19:00-21:30", book: advised, why: "Duck and chocolate amid antiques" }
  - { name: Le Grill du Rova, area: Haute-Ville, at: [-18.9215, 47.5318], cuisine: [malagasy], price: 2, serves: [lunch], hours: "11:30-16:00", why: "Romazava just below the palace" }
