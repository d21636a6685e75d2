name: Melbourne
aka: [Naarm]
depth: full
country: AU
region: oceania
timeZone: Australia/Melbourne
at: [-37.8150, 144.9660]
categories: [city]
tagline: Laneways, trams and serious coffee
expect: >-
  Melbourne has few postcard sights; its appeal is a gold-rush grid threaded with alleys, and inner suburbs that eat, drink and watch sport with great conviction.
  The weather can swing fifteen degrees in an hour, so carry a layer. The bay beaches are tame, and the famous coast is a very long day away.
  Hotels fill for the tennis in January and the Grand Prix in autumn.
highlights: [Coffee in the laneways, A match at the MCG, The deli hall at Queen Victoria Market, The Twelve Apostles]
bestMonths: [2, 3, 4, 10, 11, 12]
nights: [3, 5]
climate:
  highC: [27, 27, 24, 21, 18, 15, 14, 16, 18, 20, 23, 25]
  lowC: [16, 16, 14, 12, 10, 8, 7, 8, 9, 11, 13, 14]
  rainDays: [6, 5, 6, 7, 8, 9, 10, 11, 10, 9, 8, 7]
closingDays: Dec 25 off
transport:
  mode: tram
  kmh: 15
  accessMinutes: 9
  advice: >-
    Trams are free within the central grid. Beyond it you must touch on, and a myki card works on every tram, train and bus; inspectors are strict.
    Hire a car or join a tour only for the day trips.
areas:
  - { name: City centre, aka: [CBD], at: [-37.8140, 144.9650], stay: true, about: "Broad streets, little streets and the lanes between them." }
  - { name: Southbank, at: [-37.8240, 144.9660], stay: true, about: "The arts precinct and gardens across the Yarra." }
  - { name: Carlton, at: [-37.7990, 144.9660], about: "Italian cafés beside the university." }
  - { name: Fitzroy, aka: [Collingwood], at: [-37.7990, 144.9810], stay: true, about: "Pubs, vintage shops and painted walls." }
  - { name: East Melbourne, at: [-37.8160, 144.9820], about: "Terraces and parks next to the stadiums." }
  - { name: St Kilda, at: [-37.8660, 144.9770], stay: true, about: "A raffish seaside suburb at the end of the 96 tram." }
  - { name: Brighton, at: [-37.9180, 144.9880], about: "A wealthy bayside suburb on the Sandringham line." }
hubs:
  - { name: Melbourne Airport, aka: [Tullamarine], is: airport, code: MEL, at: [-37.6700, 144.8490], by: bus, minutes: 45, how: "SkyBus runs to Southern Cross about every ten minutes." }
  - { name: Southern Cross station, is: station, at: [-37.8183, 144.9525], by: tram, minutes: 12, how: "Free trams run up Collins and Bourke Streets." }
dishes:
  - { name: a chicken parma, for: meal, about: "Pub schnitzel under ham, tomato sauce and cheese." }
  - { name: souvlaki, for: meal, about: "Spit-roast lamb in pitta, from one of the largest Greek communities abroad." }
  - { name: a dim sim, for: snack, about: "A fist-sized dumpling of meat and cabbage, steamed or fried." }
  - { name: hot jam doughnuts, for: snack, about: "Sold by the bag from a van at the market." }
  - { name: a magic, for: drink, about: "A double ristretto with a little steamed milk, seldom on the menu." }
sights:
  - { name: Laneways and arcades, aka: [Degraves Street, Block Arcade, Royal Arcade], is: quarter, area: City centre, at: [-37.8163, 144.9652], fame: 5, minutes: 75, tags: [architecture, food, shopping], setting: mixed, price: 0, hours: "09:00-17:00", best: morning,
      why: "Espresso alleys and mosaic floors", about: "Walk north from Degraves Street through Centre Place and the Block and Royal arcades." }
  - { name: NGV International, aka: [National Gallery of Victoria], is: gallery, area: Southbank, at: [-37.8226, 144.9689], fame: 5, minutes: 130, tags: [art], setting: indoor, price: 0, hours: "10:00-17:00", kids: great,
      why: "Australia's richest art collection", about: "Pass the water wall and lie on the carpet under the stained-glass ceiling." }
  - { name: Queen Victoria Market, is: market, area: City centre, at: [-37.8073, 144.9575], fame: 5, minutes: 85, tags: [food, shopping, local-life], setting: mixed, price: 0, hours: "Tu,Th,Fr 06:00-15:00; Sa 06:00-16:00; Su 09:00-16:00", best: morning,
      why: "Börek and cheese in a 1929 deli hall", about: "Open sheds of fruit and bric-a-brac cover two city blocks." }
  - { name: Melbourne Cricket Ground, aka: [MCG], is: stadium, area: East Melbourne, at: [-37.8192, 144.9834], fame: 5, minutes: 130, tags: [sport, history], setting: mixed, price: 2, hours: "10:00-17:00; Dec 24-Dec 30 off", kids: great,
      why: "A hundred thousand seats of devotion", about: "Club members lead tours on days without a match, and the national sports museum is downstairs." }
  - { name: Royal Botanic Gardens, is: garden, area: Southbank, at: [-37.8302, 144.9780], fame: 4, minutes: 100, tags: [nature], setting: outdoor, price: 0, hours: "07:30-17:30; Oct-Mar 07:30-19:30", kids: great, everyDay: true,
      why: "Sweeping lawns, lakes and bellbirds", about: "A great Victorian landscape with a fern gully and a garden for muddy children." }
  - { name: State Library Victoria, is: landmark, area: City centre, at: [-37.8098, 144.9652], fame: 4, minutes: 50, tags: [architecture, history], setting: indoor, price: 0, hours: "10:00-18:00; Dec 26,Jan 1 off",
      why: "The domed room and Ned Kelly's armour", about: "Take the lift to level six to look down on the radiating desks." }
  - { name: Federation Square, aka: [Fed Square, Flinders Street Station], is: square, area: City centre, at: [-37.8180, 144.9685], fame: 4, minutes: 25, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Jagged plaza facing the station clocks", about: "The city's meeting place lies opposite the yellow dome of Flinders Street." }
  - { name: Hosier Lane, is: landmark, area: City centre, at: [-37.8165, 144.9692], fame: 4, minutes: 20, tags: [art], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Spray paint, repainted most weeks", about: "Even the bins are covered, and AC/DC Lane nearby has larger murals." }
  - { name: Shrine of Remembrance, is: landmark, area: Southbank, at: [-37.8305, 144.9734], fame: 4, minutes: 55, tags: [history, views], setting: mixed, price: 0, hours: "10:00-17:00",
      why: "A war memorial with a balcony view", about: "Galleries fill the brick undercroft of a stepped stone temple." }
  - { name: Melbourne Museum, is: museum, area: Carlton, at: [-37.8033, 144.9717], fame: 4, minutes: 140, tags: [science, history], setting: indoor, price: 2, hours: "09:00-17:00", kids: great,
      why: "A triceratops, Phar Lap and a forest", about: "Its Bunjilaka wing tells Victoria's Aboriginal story in the first person." }
  - { name: St Kilda Pier and beach, is: viewpoint, area: St Kilda, at: [-37.8630, 144.9710], fame: 4, minutes: 70, tags: [views, beach, animals], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "The skyline across the bay at dusk", about: "Little penguins nest in the breakwater at the end.", tip: "The penguin boardwalk needs a free ticket, booked online." }
  - { name: Melbourne Skydeck, aka: [Eureka Tower], is: viewpoint, area: Southbank, at: [-37.8214, 144.9646], fame: 4, minutes: 55, tags: [views], setting: indoor, price: 2, hours: "12:00-21:00", best: sunset,
      why: "The grid and the bay from floor 88", about: "For an extra fee a glass cube slides out from the side of the tower." }
  - { name: Brunswick and Gertrude Streets, is: quarter, area: Fitzroy, at: [-37.8010, 144.9780], fame: 4, minutes: 90, tags: [shopping, local-life, art], setting: outdoor, price: 0, hours: "24/7", best: afternoon,
      why: "Records, wine bars and local labels", about: "The two main streets of the city's oldest suburb have murals down most turnings." }
  - { name: ACMI, aka: [Australian Centre for the Moving Image], is: museum, area: City centre, at: [-37.8176, 144.9686], fame: 3, minutes: 85, tags: [art, science], setting: indoor, price: 0, hours: "10:00-17:00", kids: great,
      why: "Film and video games to play with", about: "Make sound effects and flip books among props from Mad Max." }
  - { name: The Ian Potter Centre, aka: [NGV Australia], is: gallery, area: City centre, at: [-37.8175, 144.9700], fame: 3, minutes: 80, tags: [art], setting: indoor, price: 0, hours: "10:00-17:00",
      why: "Desert canvases and bush impressionists", about: "The state gallery keeps its Australian work in this separate building." }
  - { name: Old Melbourne Gaol, is: museum, area: City centre, at: [-37.8078, 144.9653], fame: 3, minutes: 70, tags: [history], setting: indoor, price: 2, hours: "10:00-17:00",
      why: "Death masks and Kelly's gallows", about: "One bluestone cell block survives of the prison where 133 people were hanged." }
  - { name: Carlton Gardens, aka: [Royal Exhibition Building], is: park, area: Carlton, at: [-37.8055, 144.9713], fame: 3, minutes: 30, tags: [architecture, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "The domed hall of the 1880 world's fair", about: "An avenue of plane trees leads to where the first federal parliament opened." }
  - { name: Southbank Promenade, is: quarter, area: Southbank, at: [-37.8202, 144.9645], fame: 3, minutes: 40, tags: [views, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "City lights on the Yarra", about: "Buskers and floating bars line the bank below Princes Bridge." }
  - { name: Chinatown, is: quarter, area: City centre, at: [-37.8117, 144.9680], fame: 3, minutes: 35, tags: [food, history], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Chinese since the 1850s gold rush", about: "Arches span Little Bourke Street, and bars hide up its side alleys." }
  - { name: Fitzroy Gardens, aka: [Cooks' Cottage], is: park, area: East Melbourne, at: [-37.8135, 144.9800], fame: 3, minutes: 45, tags: [nature, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Elm avenues and a Yorkshire cottage", about: "The home of Captain Cook's parents was shipped here in crates in 1934." }
  - { name: South Melbourne Market, is: market, area: Southbank, at: [-37.8322, 144.9565], fame: 3, minutes: 60, tags: [food, local-life], setting: indoor, price: 0, hours: "We,Fr-Su 08:00-16:00", best: morning,
      why: "Oysters and the original big dim sim", about: "Smaller and smarter than its city rival, it has traded since 1867." }
  - { name: Brighton Bathing Boxes, is: beach, area: Brighton, at: [-37.9185, 144.9868], fame: 3, minutes: 55, tags: [beach, architecture], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A long row of painted beach huts", about: "They stand on Dendy Street Beach beside shallow, calm water." }
  - { name: Melbourne Zoo, is: zoo, area: Carlton, at: [-37.7850, 144.9525], fame: 3, minutes: 180, tags: [animals], setting: outdoor, price: 3, hours: "09:00-17:00", kids: great, everyDay: true,
      why: "Platypus, orangutans and butterflies", about: "The country's oldest zoo is thickly planted and easy to walk." }
  - { name: Immigration Museum, is: museum, area: City centre, at: [-37.8192, 144.9604], fame: 3, minutes: 70, tags: [history], setting: indoor, price: 1, hours: "10:00-17:00",
      why: "Who came, and who was kept out", about: "Personal stories fill the Old Customs House." }
  - { name: Lygon Street, is: quarter, area: Carlton, at: [-37.7995, 144.9670], fame: 3, minutes: 45, tags: [food, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Where espresso came ashore", about: "Gelato shops and Readings bookshop sit under iron verandahs." }
  - { name: Yarra River cruise, is: boat, area: Southbank, at: [-37.8198, 144.9660], fame: 3, minutes: 70, tags: [views], setting: mixed, price: 2, hours: "10:30-16:00",
      why: "Low boats under low bridges", about: "Upstream trips pass the gardens and stadiums, and downstream ones the docks." }
  - { name: Sea Life Melbourne, is: aquarium, area: City centre, at: [-37.8207, 144.9582], fame: 2, minutes: 95, tags: [animals], setting: indoor, price: 3, hours: "10:00-17:00", kids: great, everyDay: true,
      why: "King penguins and a huge crocodile", about: "The tanks descend below the river bank." }
  - { name: Luna Park, is: theme-park, area: St Kilda, at: [-37.8679, 144.9768], fame: 3, minutes: 110, tags: [adventure, history], setting: outdoor, price: 3, hours: "Sa,Su 11:00-18:00", kids: great,
      why: "A 1912 coaster with a brakeman aboard", about: "The small funfair behind Mr Moon's face also opens in school holidays." }
  - { name: Abbotsford Convent, is: park, area: Fitzroy, at: [-37.8025, 145.0038], fame: 2, minutes: 70, tags: [art, history, nature], setting: mixed, price: 0, hours: "08:00-18:00",
      why: "Studios and gardens in a river bend", about: "Artists have taken over the Gothic buildings of a nunnery and its laundry." }
  - { name: Collingwood Children's Farm, is: zoo, area: Fitzroy, at: [-37.8030, 145.0058], fame: 2, minutes: 80, tags: [animals], setting: outdoor, price: 1, hours: "09:30-16:00", kids: great,
      why: "Goats and guinea pigs near the centre", about: "Paddocks by the Yarra have been farmed since the 1830s." }
  - { name: Old Treasury Building, is: museum, area: City centre, at: [-37.8132, 144.9744], fame: 2, minutes: 45, tags: [history, architecture], setting: indoor, price: 0, hours: "Su-Fr 10:00-16:00",
      why: "Gold vaults designed by a teenager", about: "J. J. Clark was nineteen when he drew this palazzo." }
  - { name: Koorie Heritage Trust, is: gallery, area: City centre, at: [-37.8184, 144.9692], fame: 2, minutes: 40, tags: [art, history], setting: indoor, price: 0, hours: "10:00-17:00; Dec 24-Jan 2 off",
      why: "Art of the south-east's first peoples", about: "An Aboriginal-run centre shows shields, possum cloaks and new work." }
  - { name: St Patrick's Cathedral, is: church, area: East Melbourne, at: [-37.8101, 144.9764], fame: 2, minutes: 25, tags: [religion, architecture], setting: indoor, price: 0, hours: "Mo-Sa 09:00-17:00; Su 13:00-17:00",
      why: "Dark bluestone lit by amber glass", about: "William Wardell's Gothic church is the tallest in Australia." }
  - { name: Curtin House rooftop, is: nightlife, area: City centre, at: [-37.8120, 144.9652], fame: 3, minutes: 75, tags: [nightlife, views], setting: outdoor, price: 2, hours: "12:00-01:00", best: evening, kids: no,
      why: "A beer seven floors above Swanston", about: "Bars and shops are stacked all the way up the stairs." }
  - { name: The Espy, aka: [Hotel Esplanade], is: nightlife, area: St Kilda, at: [-37.8642, 144.9735], fame: 2, minutes: 90, tags: [music, nightlife], setting: indoor, price: 2, hours: "12:00-23:00", best: evening, kids: no,
      why: "Bands in a rambling seaside hotel", about: "The 1878 pub has three stages and bay windows facing the water." }
  - { name: City Circle Tram, is: ride, area: City centre, at: [-37.8177, 144.9666], fame: 3, minutes: 60, tags: [history, local-life], setting: mixed, price: 0, hours: "10:00-17:00", kids: great,
      why: "A free lap in a wooden W-class car", about: "Route 35 trundles round the edge of the grid and out to Docklands." }
  - { name: St Paul's Cathedral, is: church, area: City centre, at: [-37.8170, 144.9677], fame: 2, minutes: 20, tags: [religion, architecture], setting: indoor, price: 1, hours: "Mo-Sa 10:00-17:00; Su 13:00-15:30",
      why: "Striped stone and patterned tiles", about: "William Butterfield designed it from England and never came to see it." }
eateries:
  - { name: Pellegrini's Espresso Bar, area: City centre, at: [-37.8117, 144.9712], cuisine: [italian], price: 1, serves: [lunch, dinner], hours: "Mo-Sa 08:00-21:00", why: "Spaghetti at a 1954 counter" }
  - { name: Flower Drum, area: City centre, at: [-37.8119, 144.9692], cuisine: [cantonese], price: 4, serves: [lunch, dinner], hours: "Mo-Sa 12:00-14:30,18:00-22:00", book: required, kids: dull, why: "Peking duck with faultless service" }
  - { name: Chin Chin, area: City centre, at: [-37.8156, 144.9704], cuisine: [thai], price: 3, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:30-23:00", why: "Loud, hot and always full" }
  - { name: MoVida, area: City centre, at: [-37.8166, 144.9691], cuisine: [spanish], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", book: advised, why: "Tapas amid the graffiti" }
  - { name: Cumulus Inc., area: City centre, at: [-37.8149, 144.9731], cuisine: [australian], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", why: "Slow lamb shoulder and madeleines" }
  - { name: HuTong Dumpling Bar, area: City centre, at: [-37.8118, 144.9694], cuisine: [chinese], price: 2, serves: [lunch, dinner], hours: "11:30-15:00,17:30-21:30", kids: great, why: "Xiao long bao pleated behind glass" }
  - { name: Stalactites, area: City centre, at: [-37.8111, 144.9671], cuisine: [greek], price: 2, serves: [lunch, dinner], diets: [gluten-free], hours: "11:00-24:00", why: "Souvlaki under a spiky ceiling" }
  - { name: Brother Baba Budan, area: City centre, at: [-37.8136, 144.9621], cuisine: [cafe], price: 1, serves: [breakfast, snack], hours: "08:00-17:00", why: "Coffee beneath hanging chairs" }
  - { name: Gopals, area: City centre, at: [-37.8145, 144.9658], cuisine: [vegetarian, indian], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 11:30-20:30", why: "The Hare Krishnas' cheap canteen" }
  - { name: Tiamo, area: Carlton, at: [-37.7985, 144.9670], cuisine: [italian], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-22:00", why: "Minestrone for generations of students" }
  - { name: Brunetti Classico, area: Carlton, at: [-37.7980, 144.9678], cuisine: [cafe, desserts], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "07:00-22:00", kids: great, why: "A marble hall of Italian cakes" }
  - { name: Lune Croissanterie, area: Fitzroy, at: [-37.7960, 144.9800], cuisine: [bakery], price: 2, serves: [breakfast, snack], diets: [vegetarian], hours: "08:00-15:00", why: "Croissants by a racing-car engineer" }
  - { name: Marios, area: Fitzroy, at: [-37.7975, 144.9783], cuisine: [italian, cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-21:00", why: "All-day breakfast on white cloths" }
  - { name: Cicciolina, area: St Kilda, at: [-37.8693, 144.9800], cuisine: [italian], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", why: "A snug Acland Street stalwart" }
  - { name: Donovans, area: St Kilda, at: [-37.8705, 144.9755], cuisine: [australian, seafood], price: 4, serves: [lunch, dinner], hours: "12:00-22:00", book: advised, why: "Grilled seafood in a beach house" }
  - { name: Monarch Cakes, area: St Kilda, at: [-37.8690, 144.9797], cuisine: [bakery], price: 1, serves: [snack], diets: [vegetarian], hours: "09:00-18:00", why: "Chocolate kugelhopf since 1934" }
  - { name: Claypots Evening Star, area: Southbank, at: [-37.8320, 144.9572], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "We-Su 12:00-22:00", why: "Garlic prawns at the market's corner" }
  - { name: The Terrace, area: Southbank, at: [-37.8295, 144.9825], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "09:00-15:30", kids: great, why: "Scones beside the ornamental lake" }
  - { name: Young and Jackson, area: City centre, at: [-37.8174, 144.9670], cuisine: [pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:00-22:00", why: "A parma under the portrait of Chloé" }
dayTrips:
  - { name: Great Ocean Road, at: [-38.6650, 143.1050], by: car, minutes: 190, around: car, how: "The inland road by Colac takes three hours; the coast road takes five or more, so use it one way only or join a tour.", about: "Limestone stacks in the Southern Ocean at the far end of a famous drive.",
      sights: [
        { name: Twelve Apostles, is: viewpoint, at: [-38.6645, 143.1045], fame: 5, minutes: 55, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true, why: "Golden stacks standing in the surf", about: "Boardwalks run along the cliff; check whether a booking or fee now applies." },
        { name: Loch Ard Gorge, is: nature, at: [-38.6465, 143.0705], fame: 4, minutes: 65, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", why: "The cove where two survived a wreck", about: "Short paths lead to lookouts over arches and blowholes." } ] }
  - { name: Yarra Valley, at: [-37.6700, 145.4800], by: car, minutes: 70, around: car, how: "Drive out through Lilydale, or take a winery minibus tour.", about: "Cool-climate vineyards below forested ranges.",
      sights: [
        { name: Healesville Sanctuary, is: zoo, at: [-37.6820, 145.5320], fame: 4, minutes: 170, tags: [animals], setting: outdoor, price: 3, hours: "09:00-17:00", kids: great, why: "Native animals in real bush", about: "Platypus, dingoes and a free-flight bird show, with a wildlife hospital to look into." },
        { name: Yering Station, is: activity, at: [-37.6770, 145.3820], fame: 3, minutes: 65, tags: [food, views], setting: mixed, price: 2, hours: "10:00-17:00", kids: dull, why: "Pinot at Victoria's first vineyard", about: "Tastings are held in a brick winery of 1859." } ],
      eateries: [ { name: Healesville Hotel, at: [-37.6540, 145.5170], cuisine: [pub], price: 2, serves: [lunch, dinner], hours: "12:00-20:30", why: "Valley produce in an Edwardian pub" } ] }
  - { name: Dandenong Ranges, at: [-37.9000, 145.3550], by: train, minutes: 80, how: "Take the Belgrave line to its last stop.", about: "Hills of mountain ash and tree fern on the city's edge.",
      sights: [
        { name: Puffing Billy, is: ride, at: [-37.9075, 145.3567], fame: 4, minutes: 210, tags: [history, nature], setting: mixed, price: 3, hours: "10:45-14:45", book: required, kids: great, why: "Legs dangling from a steam train", about: "The narrow-gauge line crosses a timber trestle on its way to Emerald Lake and back." },
        { name: Sherbrooke Forest, is: hike, at: [-37.8880, 145.3700], fame: 3, minutes: 70, tags: [nature, animals], setting: outdoor, price: 0, hours: "24/7", why: "Lyrebirds under enormous gums", about: "Loop tracks start at Grants Picnic Ground." } ] }
