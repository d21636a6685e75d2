name: Lille
aka: [Rijsel]
depth: short
country: FR
region: europe
timeZone: Europe/Paris
at: [50.6370, 3.0635]
categories: [city]
tagline: Flemish gables on the French side
expect: "Lille was Flemish until 1667 and still prefers beer to wine. The restored old town and one very good gallery make an easy weekend by train from London, Paris or Brussels. Expect drizzle, Tuesday museum closures and, on the first weekend of September, a flea market that takes over the city."
highlights: [Bookstalls in the Vieille Bourse, Art in Roubaix's swimming pool, Carbonnade in an estaminet]
bestMonths: [5, 6, 7, 9]
nights: [1, 3]
climate:
  highC: [7, 8, 11, 15, 19, 22, 24, 24, 20, 15, 10, 7]
  lowC: [2, 2, 4, 6, 9, 12, 14, 14, 11, 8, 5, 2]
  rainDays: [11, 10, 10, 9, 10, 10, 10, 10, 10, 11, 13, 13]
closingDays: Jan 1,May 1,Dec 25 off
transport: { mode: metro, kmh: 28, accessMinutes: 12, advice: "Walk the centre and use the driverless metro for Wazemmes and Roubaix. Keep the card ticket, which can be reloaded." }
areas:
  - { name: Vieux-Lille, at: [50.6405, 3.0620], stay: true, about: "Cobbled streets of brick and carved stone north of the main square." }
  - { name: Centre, at: [50.6320, 3.0620], stay: true, about: "Nineteenth-century boulevards stretching to Wazemmes." }
  - { name: Roubaix, at: [50.6830, 3.1660], about: "A former wool town twenty minutes away by metro." }
hubs:
  - { name: Lille Europe, is: station, at: [50.6392, 3.0757], by: walk, minutes: 15, how: "Walk past Lille Flandres station and up Rue Faidherbe." }
  - { name: Lille Airport, aka: [Lesquin], is: airport, code: LIL, at: [50.5720, 3.1060], by: bus, minutes: 40, how: "A shuttle bus runs to the railway stations about hourly." }
dishes:
  - { name: carbonnade, for: meal, about: "Beef stewed in beer and thickened with gingerbread." }
  - { name: a welsh, for: meal, about: "Ham and bread drowned in cheddar melted with ale." }
  - { name: a merveilleux, for: snack, about: "Meringue and cream rolled in chocolate flakes." }
sights:
  - { name: Grand Place, aka: [Place du Général-de-Gaulle], is: square, area: Vieux-Lille, at: [50.6370, 3.0635], fame: 5, minutes: 25, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Four centuries of gables", about: "The bronze goddess in the middle recalls the Austrian siege of 1792." }
  - { name: Palais des Beaux-Arts, is: gallery, area: Centre, at: [50.6307, 3.0627], fame: 5, minutes: 120, tags: [art], setting: indoor, price: 1, hours: "We-Su 10:00-18:00; Mo 14:00-18:00",
      why: "Goya, Rubens and model towns", about: "One of the largest collections outside Paris keeps Louis XIV's relief maps in its basement." }
  - { name: Vieille Bourse, is: market, area: Vieux-Lille, at: [50.6371, 3.0643], fame: 4, minutes: 25, tags: [architecture, shopping], setting: mixed, price: 0, hours: "Tu-Su 13:00-19:00",
      why: "Old books and chess in a cloister", about: "Twenty-four identical houses of 1653 enclose the merchants' exchange." }
  - { name: Vieux-Lille streets, aka: [Rue de la Monnaie], is: quarter, area: Vieux-Lille, at: [50.6410, 3.0625], fame: 4, minutes: 70, tags: [shopping, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Cherubs and cheese shops", about: "A slum fifty years ago, it is now the costliest part of town." }
  - { name: La Piscine, aka: [La Piscine Museum], is: gallery, area: Roubaix, at: [50.6928, 3.1675], fame: 4, minutes: 100, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Fr 11:00-18:00; Sa,Su 13:00-18:00",
      why: "Statues along an art deco pool", about: "Ceramics and textiles occupy the changing cubicles between two sunburst windows." }
  - { name: Villa Cavrois, is: museum, area: Roubaix, at: [50.6668, 3.1642], fame: 3, minutes: 80, tags: [architecture], setting: mixed, price: 2, hours: "Tu-Su 10:00-18:00",
      why: "A modernist château in yellow brick", about: "Mallet-Stevens designed everything down to the clocks for a mill owner in 1932." }
  - { name: Hospice Comtesse, is: museum, area: Vieux-Lille, at: [50.6413, 3.0632], fame: 3, minutes: 55, tags: [history, art], setting: indoor, price: 1, hours: "We-Su 10:00-18:00; Mo 14:00-18:00",
      why: "A nuns' kitchen lined in blue tiles", about: "The hospital founded in 1237 is furnished as a Flemish religious house." }
  - { name: Lille Cathedral, aka: [Notre-Dame de la Treille], is: church, area: Vieux-Lille, at: [50.6400, 3.0622], fame: 3, minutes: 25, tags: [architecture, religion], setting: indoor, price: 0, hours: "Tu-Sa 10:30-18:00; Su,Mo 14:00-18:00",
      why: "A grey front that glows from inside", about: "Translucent marble finally closed the unfinished nave in 1999." }
  - { name: Wazemmes Market, is: market, area: Centre, at: [50.6267, 3.0495], fame: 3, minutes: 60, tags: [food, local-life], setting: mixed, price: 0, hours: "Tu,Th,Su 08:00-13:30", best: morning,
      why: "Roast chicken, mint and maroilles", about: "Hundreds of stalls spread round a brick hall, above all on Sundays." }
  - { name: Citadel park, aka: [Citadel of Lille], is: park, area: Vieux-Lille, at: [50.6390, 3.0480], fame: 3, minutes: 70, tags: [nature, history], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Woods round Vauban's star fort", about: "The army keeps the inside, leaving the moats, a zoo and a small funfair to everyone else." }
  - { name: Charles de Gaulle's birthplace, is: museum, area: Vieux-Lille, at: [50.6460, 3.0588], fame: 2, minutes: 55, tags: [history], setting: indoor, price: 1, hours: "We-Mo 10:00-18:00", kids: dull,
      why: "The general's cradle", about: "His grandparents' house is arranged as it was in 1890." }
  - { name: Town Hall belfry, aka: [Beffroi de Lille], is: viewpoint, area: Centre, at: [50.6305, 3.0700], fame: 3, minutes: 45, tags: [views], setting: mixed, price: 1, hours: "Tu-Su 10:00-13:00,14:00-17:30", effort: moderate, book: advised,
      why: "Flanders from 104 metres", about: "A hundred steps and then a lift climb the tallest belfry in the region." }
eateries:
  - { name: Méert, area: Vieux-Lille, at: [50.6378, 3.0613], cuisine: [bakery, cafe], price: 3, serves: [snack], diets: [vegetarian], hours: "Tu-Su 10:00-18:30",
      why: "Thin waffles filled with vanilla" }
  - { name: Au Vieux de la Vieille, area: Vieux-Lille, at: [50.6410, 3.0615], cuisine: [flemish], price: 2, serves: [lunch, dinner], hours: "12:00-14:00,19:00-22:00", book: advised,
      why: "Hops and stews on Place aux Oignons" }
  - { name: La Chicorée, area: Centre, at: [50.6357, 3.0630], cuisine: [french], price: 2, serves: [lunch, dinner], hours: "11:30-24:00",
      why: "Mussels and chips at any hour" }
  - { name: Aux Merveilleux de Fred, area: Vieux-Lille, at: [50.6413, 3.0620], cuisine: [bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "Tu-Su 08:00-19:00",
      why: "Meringues made under a chandelier" }
