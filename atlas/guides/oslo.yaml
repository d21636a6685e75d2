name: Oslo
depth: short
country: "NO"
region: europe
timeZone: Europe/Oslo
at: [59.9130, 10.7410]
categories: [city]
tagline: Fjord in front, forest behind
expect: >-
  Oslo has turned its docks into a walk past new museums, saunas and swimming steps, and the metro runs up into ski forest.
  Meals and drink are very dear, though the parks and views cost nothing. December has six hours of daylight and June hardly any dark.
highlights: [Walking up the Opera House roof, The Scream in two museums, Boarding the polar ship Fram]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 4]
climate:
  highC: [0, 1, 5, 11, 17, 20, 23, 21, 16, 10, 4, 1]
  lowC: [-5, -5, -2, 2, 7, 11, 14, 13, 9, 4, 0, -4]
  rainDays: [10, 8, 7, 7, 8, 10, 11, 11, 9, 11, 11, 10]
closingDays: Jan 1,May 17,Dec 24,Dec 25 off
transport: { mode: tram, kmh: 19, accessMinutes: 10, advice: "Buy tickets in the Ruter app for trams, buses, the metro and the island ferries. Bus 30 serves Bygdøy all year, and a separate boat does in summer.", links: [[Sentrum, Bygdøy, bus, 35], [Bjørvika, Bygdøy, bus, 45], [Frogner, Bygdøy, bus, 35], [Grünerløkka, Bygdøy, bus, 45], [Sentrum, Holmenkollen, metro, 45]] }
areas:
  - { name: Sentrum, at: [59.9130, 10.7380], stay: true, about: "Karl Johans gate and the harbour in front of City Hall." }
  - { name: Bjørvika, at: [59.9070, 10.7540], stay: true, about: "The rebuilt container port beside the station." }
  - { name: Frogner, at: [59.9240, 10.7060], about: "Embassies and mansion flats west of the palace." }
  - { name: Bygdøy, at: [59.9050, 10.6900], about: "A wooded peninsula of museums and beaches." }
  - { name: Grünerløkka, at: [59.9230, 10.7570], about: "Former mill district of cafés along the Akerselva." }
  - { name: Holmenkollen, at: [59.9635, 10.6675], about: "The hillside where the city gives way to forest." }
hubs:
  - { name: Oslo Airport, aka: [Gardermoen], is: airport, code: OSL, at: [60.1939, 11.1004], by: train, minutes: 35, how: "Vy trains take 23 minutes and cost about half as much as the Flytoget express." }
  - { name: Oslo Central Station, aka: [Oslo S], is: station, at: [59.9111, 10.7528], by: walk, minutes: 10, how: "Karl Johans gate starts outside the main door." }
dishes:
  - { name: fish soup, for: meal, about: "Cod, salmon and root vegetables in a creamy broth." }
  - { name: kjøttkaker, for: meal, about: "Meat cakes with gravy, stewed peas and lingonberries." }
  - { name: a waffle with brown cheese, for: snack, diets: [vegetarian], about: "Soft and heart-shaped, under slices of caramelised whey." }
sights:
  - { name: Vigeland Park, aka: [Frogner Park, Vigelandsparken], is: park, area: Frogner, at: [59.9250, 10.7065], fame: 5, minutes: 90, tags: [art, nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Two hundred nudes by one sculptor", about: "Gustav Vigeland's bronze and granite families lead up to a column of bodies." }
  - { name: Oslo Opera House, is: landmark, area: Bjørvika, at: [59.9075, 10.7527], fame: 5, minutes: 45, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "A marble roof made for walking on", about: "White slopes rise straight out of the fjord, and are slippery in frost." }
  - { name: Munch Museum, aka: [MUNCH], is: gallery, area: Bjørvika, at: [59.9057, 10.7553], fame: 5, minutes: 120, tags: [art, views], setting: indoor, price: 2, hours: "10:00-18:00; We-Sa 10:00-21:00", book: advised,
      why: "Three Screams, shown by turns", about: "The painter's bequest fills a leaning tower on the waterfront." }
  - { name: Fram Museum, is: museum, area: Bygdøy, at: [59.9033, 10.6995], fame: 4, minutes: 90, tags: [history, adventure], setting: indoor, price: 2, hours: "10:00-17:00", kids: great,
      why: "Go aboard Amundsen's polar ship", about: "The cabins and engine room are as they were on the voyage to Antarctica." }
  - { name: National Museum, aka: [Nasjonalmuseet], is: gallery, area: Sentrum, at: [59.9115, 10.7293], fame: 4, minutes: 135, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "Fjord painters and the 1893 Scream", about: "Norway's art and design together in a slate building opened in 2022." }
  - { name: Norwegian Folk Museum, aka: [Norsk Folkemuseum], is: museum, area: Bygdøy, at: [59.9072, 10.6863], fame: 4, minutes: 135, tags: [history, architecture], setting: mixed, price: 2, hours: "Tu-Su 11:00-16:00; May-Sep 10:00-17:00", kids: great,
      why: "A stave church among turf-roofed farms", about: "Some 160 old buildings brought here from all over the country." }
  - { name: Akershus Fortress, is: castle, area: Sentrum, at: [59.9076, 10.7370], fame: 4, minutes: 60, tags: [history, views], setting: outdoor, price: 0, hours: "07:00-21:00", daylight: true,
      why: "Cannon and lawns above the harbour", about: "The grounds of the medieval royal stronghold are open to wander." }
  - { name: Oslo City Hall, aka: [Rådhuset], is: landmark, area: Sentrum, at: [59.9121, 10.7337], fame: 3, minutes: 35, tags: [art, architecture], setting: indoor, price: 0, hours: "09:00-16:00; Dec 1-Dec 11 off",
      why: "The painted hall of the Peace Prize", about: "Stern brick towers conceal murals of Norwegian work and wartime." }
  - { name: Holmenkollen Ski Jump, aka: [Holmenkollbakken], is: viewpoint, area: Holmenkollen, at: [59.9640, 10.6667], fame: 4, minutes: 90, tags: [sport, views], setting: mixed, price: 2, hours: "10:00-16:00", kids: great, effort: moderate,
      why: "See what the jumpers see", about: "A lift climbs the tower from a museum of skiing." }
  - { name: Palace Park, aka: [Slottsparken], is: park, area: Sentrum, at: [59.9168, 10.7290], fame: 3, minutes: 40, tags: [history, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "An unfenced royal front garden", about: "The guard changes outside the king's yellow palace at 13:30." }
  - { name: Mathallen and the Akerselva, aka: [Mathallen Oslo], is: market, area: Grünerløkka, at: [59.9222, 10.7521], fame: 3, minutes: 70, tags: [food, local-life], setting: mixed, price: 0, hours: "Tu-Sa 10:00-20:00; Su 11:00-18:00",
      why: "A food hall on the old mill river", about: "Taste cheeses and cured reindeer, then follow the bank up to a waterfall." }
  - { name: Floating saunas, aka: [Oslo Badstuforening], is: spa, area: Bjørvika, at: [59.9070, 10.7490], fame: 3, minutes: 90, tags: [wellness, local-life], setting: mixed, price: 2, hours: "08:00-22:00", best: evening, kids: dull, book: required,
      why: "Sweat, then jump in the fjord", about: "Timber rafts moored opposite the Opera; bring a swimsuit and two towels." }
eateries:
  - { name: Kaffistova, area: Sentrum, at: [59.9153, 10.7405], cuisine: [norwegian], price: 2, serves: [lunch, dinner], hours: "11:30-21:00", why: "Meat cakes and dumplings since 1901" }
  - { name: Fiskeriet Youngstorget, area: Sentrum, at: [59.9144, 10.7497], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-21:00", why: "Fish soup at a fishmonger's" }
  - { name: Engebret Café, area: Sentrum, at: [59.9087, 10.7420], cuisine: [norwegian], price: 4, serves: [dinner], hours: "Mo-Sa 17:00-22:00; Jul off", book: advised, why: "Reindeer where Ibsen and Grieg ate" }
  - { name: Nordvegan, area: Sentrum, at: [59.9162, 10.7383], cuisine: [vegan], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 12:00-20:00", why: "Hot dishes and salads from a counter" }
