name: Gothenburg
aka: [Göteborg, Goteborg]
depth: short
country: SE
region: europe
timeZone: Europe/Stockholm
at: [57.7045, 11.9690]
categories: [city]
tagline: Blue trams, shellfish and bare islands
expect: >-
  Sweden's second city is an easy-going port of canals and coffee houses, with the country's best seafood and its biggest funfair.
  Car-free islands lie at the end of a tram line. It is wet and windy much of the year, and railway works disrupt parts of the centre.
highlights: [A plate-sized bun in Haga, Roller coasters at Liseberg, A public ferry to the granite islands]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [3, 3, 7, 12, 17, 20, 22, 22, 18, 12, 8, 4]
  lowC: [-2, -2, 0, 4, 8, 12, 15, 14, 11, 6, 3, 0]
  rainDays: [13, 10, 10, 9, 9, 10, 10, 11, 10, 13, 13, 14]
closingDays: Jan 1,Dec 24,Dec 25,Dec 31 off
transport: { mode: tram, kmh: 18, accessMinutes: 9, advice: "One Västtrafik ticket, by app or bank card, covers trams, buses and the southern island ferries from Saltholmen.", links: [[Centre, Styrsö, ferry, 80], [Haga, Styrsö, ferry, 75], [Korsvägen, Styrsö, ferry, 90]] }
areas:
  - { name: Centre, aka: [Inom Vallgraven], at: [57.7050, 11.9670], stay: true, about: "The Dutch-planned grid inside the moat." }
  - { name: Haga, aka: [Linné], at: [57.6960, 11.9530], stay: true, about: "Old workers' streets leading south to the big parks." }
  - { name: Korsvägen, at: [57.6965, 11.9870], about: "Museums and rides beyond the top of the Avenue." }
  - { name: Styrsö, at: [57.6170, 11.7850], about: "An island of wooden villas with no cars." }
hubs:
  - { name: Landvetter Airport, is: airport, code: GOT, at: [57.6680, 12.2950], by: bus, minutes: 40, how: "Airport coaches stop at Korsvägen and beside the central station." }
  - { name: Gothenburg Central Station, is: station, at: [57.7089, 11.9735], by: walk, minutes: 8, how: "Cross Drottningtorget, where most trams also stop." }
dishes:
  - { name: a räkmacka, for: meal, about: "An open sandwich buried under hand-peeled prawns and egg." }
  - { name: fried herring, for: meal, about: "Served with mash, browned butter and lingonberries." }
  - { name: a cinnamon bun, for: snack, diets: [vegetarian], about: "The usual excuse for fika, the daily coffee break." }
sights:
  - { name: Liseberg, is: theme-park, area: Korsvägen, at: [57.6965, 11.9905], fame: 5, minutes: 270, tags: [adventure], setting: outdoor, price: 3, hours: "May,Sep Sa,Su 12:00-18:00; Jun 10-Aug 15 12:00-21:00; Dec 1-Dec 22 Sa,Su 13:00-20:00", kids: great, book: advised,
      why: "Big coasters on a garden hillside", about: "An amusement park since 1923, with extra seasons at Halloween and Christmas." }
  - { name: Haga Nygata, aka: [Haga], is: quarter, area: Haga, at: [57.6985, 11.9565], fame: 5, minutes: 60, tags: [local-life, shopping, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Wooden houses and a café at every door", about: "The main street of a workers' suburb saved from demolition." }
  - { name: Styrsö island walk, aka: [Styrsö, Southern archipelago], is: nature, area: Styrsö, at: [57.6160, 11.7850], fame: 4, minutes: 150, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Granite, heather and swimming rocks", about: "Paths from Bratten pier climb to Stora Rös for a view of the whole archipelago." }
  - { name: Universeum, is: museum, area: Korsvägen, at: [57.6957, 11.9890], fame: 4, minutes: 180, tags: [science, animals], setting: indoor, price: 3, hours: "10:00-17:00", kids: great,
      why: "An indoor rainforest and a shark tank", about: "A science centre that you descend like a river, from mountain to sea." }
  - { name: Gothenburg Museum of Art, is: gallery, area: Korsvägen, at: [57.6965, 11.9806], fame: 4, minutes: 100, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 11:00-17:00",
      why: "Nordic summer nights on canvas", about: "Zorn, Larsson and Krøyer hang behind the Poseidon fountain." }
  - { name: Gothenburg Botanical Garden, is: garden, area: Haga, at: [57.6829, 11.9503], fame: 4, minutes: 90, tags: [nature], setting: outdoor, price: 0, hours: "09:00-18:00",
      why: "A rock garden with its own waterfall", about: "Borders give way to a rhododendron valley and wild woodland." }
  - { name: Slottsskogen, is: park, area: Haga, at: [57.6865, 11.9430], fame: 3, minutes: 80, tags: [nature, animals], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "See an elk for nothing", about: "The main city park has Nordic animals and a whale-shaped climbing frame." }
  - { name: Skansen Kronan, is: viewpoint, area: Haga, at: [57.6960, 11.9553], fame: 3, minutes: 30, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "A crowned gun tower above the roofs", about: "Steep steps lead to a 17th-century redoubt that was never attacked." }
  - { name: Stora Saluhallen, is: market, area: Centre, at: [57.7033, 11.9680], fame: 3, minutes: 35, tags: [food], setting: indoor, price: 0, hours: "Mo-Fr 09:00-18:00; Sa 09:00-16:00", best: morning,
      why: "Cheese and lunch counters under iron", about: "The arched market hall has traded since 1889." }
  - { name: Museum of Gothenburg, aka: [Göteborgs stadsmuseum], is: museum, area: Centre, at: [57.7064, 11.9634], fame: 3, minutes: 75, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "The timbers of a Viking trading ship", about: "Town history in the East India Company's warehouse." }
  - { name: World of Volvo, is: museum, area: Korsvägen, at: [57.6895, 11.9960], fame: 3, minutes: 100, tags: [science, architecture], setting: indoor, price: 2, hours: "10:00-17:00", kids: great,
      why: "A century of sensible cars", about: "Old models and safety simulators in a round timber hall." }
  - { name: Garden Society, aka: [Trädgårdsföreningen], is: garden, area: Centre, at: [57.7060, 11.9760], fame: 3, minutes: 40, tags: [nature], setting: outdoor, price: 0, hours: "07:00-18:00",
      why: "Old roses beside the moat", about: "A 19th-century pleasure garden, at its best in early July." }
eateries:
  - { name: Café Husaren, area: Haga, at: [57.6985, 11.9580], cuisine: [cafe], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "09:00-18:00", kids: great, why: "Home of the giant cinnamon bun" }
  - { name: Smaka, area: Haga, at: [57.6990, 11.9695], cuisine: [swedish], price: 2, serves: [dinner], hours: "17:00-23:00", why: "Meatballs, herring and aquavit" }
  - { name: Fiskekrogen, area: Centre, at: [57.7052, 11.9620], cuisine: [seafood], price: 4, serves: [dinner], hours: "Tu-Sa 17:30-22:00", book: advised, why: "West-coast shellfish in a panelled hall" }
  - { name: Da Matteo Magasinsgatan, area: Centre, at: [57.7032, 11.9622], cuisine: [cafe, bakery], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "Mo-Fr 08:00-17:00; Sa,Su 10:00-16:00", why: "Sourdough and coffee from the roaster" }
