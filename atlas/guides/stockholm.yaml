name: Stockholm
aka: [Estocolmo, Stoccolma, Tukholma]
depth: full
country: SE
region: europe
timeZone: Europe/Stockholm
at: [59.3310, 18.0680]
categories: [city]
tagline: Fourteen islands and a sunken warship
expect: >-
  Stockholm stands where Lake Mälaren meets the Baltic, so most walks cross a bridge and ferries count as ordinary transport.
  The ochre old town is tiny, and the best museums share one wooded island.
  Alcohol is expensive and many places take no cash, though weekday set lunches are good value.
  December has six hours of daylight, and much of the city shuts for the Midsummer weekend in late June.
highlights:
  - The Vasa, raised almost whole after 333 years
  - The alleys of Gamla Stan early in the day
  - Coffee and a cardamom bun
  - Sunset from the cliffs of Södermalm
  - A white ferry into the archipelago
bestMonths: [5, 6, 7, 8, 9]
nights: [3, 5]
climate:
  highC: [1, 1, 5, 11, 17, 21, 24, 22, 17, 10, 5, 2]
  lowC: [-3, -3, -1, 3, 7, 12, 15, 14, 10, 5, 2, -2]
  rainDays: [9, 7, 7, 6, 7, 9, 8, 9, 8, 9, 10, 10]
closingDays: Dec 24,Dec 25 off
transport:
  mode: metro
  kmh: 25
  accessMinutes: 12
  advice: >-
    Tap a bank card for a 75-minute fare on the metro, buses, trams and the Djurgården ferry.
    Djurgården has no metro: take tram 7 from T-Centralen or the ferry from Slussen.
    Taxi fares are unregulated, so read the yellow price label in the window or book by app.
  links:
    - [Djurgården, Gamla Stan, ferry, 25]
    - [Djurgården, Södermalm, ferry, 35]
    - [Djurgården, Norrmalm, tram, 22]
    - [Djurgården, Östermalm, tram, 20]
    - [Djurgården, Skeppsholmen, ferry, 25]
    - [Djurgården, Kungsholmen, tram, 35]
    - [Djurgården, Vasastan, tram, 35]
    - [Skeppsholmen, Gamla Stan, walk, 20]
    - [Skeppsholmen, Södermalm, ferry, 30]
    - [Gärdet, Norrmalm, bus, 25]
    - [Gärdet, Östermalm, bus, 20]
    - [Gärdet, Djurgården, bus, 25]
areas:
  - { name: Gamla Stan, aka: [Old Town], at: [59.3250, 18.0708], stay: true,
      about: "The medieval island, cobbled and crowded by day but quiet at night." }
  - { name: Norrmalm, aka: [City], at: [59.3325, 18.0650], stay: true,
      about: "The rebuilt business centre, where all the metro lines meet." }
  - { name: Södermalm, aka: [Söder], at: [59.3165, 18.0720], stay: true,
      about: "A high, rocky island of bars, vintage shops and workers' cottages." }
  - { name: Djurgården, at: [59.3260, 18.1010],
      about: "A royal hunting park with museums at one end and oak woods at the other." }
  - { name: Östermalm, at: [59.3365, 18.0820], stay: true,
      about: "Wide streets of costly flats, design shops and old restaurants." }
  - { name: Skeppsholmen, at: [59.3255, 18.0840],
      about: "A small former naval island reached by one iron bridge." }
  - { name: Kungsholmen, at: [59.3285, 18.0470],
      about: "A residential island with City Hall at its tip and a long lakeside path." }
  - { name: Vasastan, at: [59.3425, 18.0500],
      about: "Apartment blocks and neighbourhood cafés round Odenplan." }
  - { name: Gärdet, at: [59.3325, 18.1180],
      about: "Open fields and a row of museums across the water from Djurgården." }
  - { name: Haga, at: [59.3610, 18.0350],
      about: "Royal parkland along an inlet north of the city." }
hubs:
  - { name: Stockholm Arlanda Airport, aka: [Arlanda], is: airport, code: ARN, at: [59.6498, 17.9298], by: train, minutes: 40,
      how: "The Arlanda Express takes 18 minutes to the central station, and coaches take about 50 for less than half the fare." }
  - { name: Stockholm Central Station, aka: [Stockholm C], is: station, at: [59.3303, 18.0582], by: walk, minutes: 10,
      how: "A passage leads to T-Centralen metro, and the old town is one bridge away." }
  - { name: Värtahamnen, is: port, at: [59.3510, 18.1120], by: metro, minutes: 30,
      how: "From the Tallinn and Helsinki ferries, walk to Gärdet on the red line." }
dishes:
  - { name: köttbullar, for: meal, about: "Meatballs in cream sauce with mash, lingonberries and pressed cucumber." }
  - { name: toast Skagen, for: meal, about: "Prawns in dill mayonnaise on fried bread, topped with roe." }
  - { name: fried Baltic herring, for: meal, about: "Small fillets in rye flour, served with browned butter." }
  - { name: gravlax, for: meal, about: "Salmon cured in salt, sugar and dill, with a sweet mustard sauce." }
  - { name: a cardamom bun, for: snack, diets: [vegetarian], about: "The knotted bun of the daily coffee break known as fika." }
  - { name: princess cake, for: snack, about: "Sponge, custard and cream under a dome of green marzipan." }
sights:
  - { name: Vasa Museum, aka: [Vasamuseet], is: museum, area: Djurgården, at: [59.3280, 18.0914], fame: 5, minutes: 110, tags: [history], setting: indoor, price: 2, hours: "10:00-17:00; Jun-Aug 08:30-18:00", best: morning, kids: great,
      why: "A warship of 1628, almost intact", about: "She sank minutes into her first voyage and came up in 1961 with hundreds of her carvings.", tip: "The hall is kept cool for the timber, so bring a layer." }
  - { name: Gamla Stan lanes, aka: [Gamla Stan, Stortorget], is: quarter, area: Gamla Stan, at: [59.3250, 18.0708], fame: 5, minutes: 80, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Ochre alleys round a gabled square", about: "Merchants' houses crowd a medieval street plan whose narrowest passage is 90 centimetres wide.", tip: "Prästgatan runs beside the souvenir street and is nearly empty." }
  - { name: Skansen, is: museum, area: Djurgården, at: [59.3245, 18.1010], fame: 5, minutes: 180, tags: [history, animals, local-life], setting: outdoor, price: 2, hours: "10:00-15:00; Apr 10:00-16:00; May-Sep 10:00-17:00", kids: great, effort: moderate, daylight: true, everyDay: true,
      why: "Old Sweden on a hill, with elk", about: "Farms, shops and a church were moved here from all over the country, next to enclosures of Nordic animals.", tip: "Few of the houses are staffed on winter weekdays." }
  - { name: Royal Palace, aka: [Kungliga slottet, Stockholm Palace], is: palace, area: Gamla Stan, at: [59.3268, 18.0717], fame: 4, minutes: 105, tags: [history, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-16:00; May-Sep 10:00-17:00",
      why: "State rooms and a silver throne", about: "The king's baroque workplace has over 600 rooms and the regalia in its vaults.", tip: "In summer the guard changes at 12:15, or an hour later on Sundays." }
  - { name: Stockholm City Hall, aka: [Stadshuset], is: landmark, area: Kungsholmen, at: [59.3275, 18.0543], fame: 4, minutes: 75, tags: [architecture, history], setting: indoor, price: 2, hours: "09:00-16:00", book: advised,
      why: "Where the Nobel banquet is held", about: "A brick palace of 1923 with a hall lined in 18 million pieces of gold mosaic.", tip: "The interior is seen only on a guided tour." }
  - { name: ABBA The Museum, is: museum, area: Djurgården, at: [59.3249, 18.0966], fame: 4, minutes: 100, tags: [music], setting: indoor, price: 3, hours: "10:00-18:00", kids: great, book: advised,
      why: "Sing as the fifth member", about: "Stage costumes, the Polar studio desk and booths for recording yourself." }
  - { name: Fotografiska, is: gallery, area: Södermalm, at: [59.3179, 18.0850], fame: 4, minutes: 90, tags: [art, views], setting: indoor, price: 2, hours: "10:00-23:00", best: evening, kids: dull,
      why: "Photography until eleven at night", about: "Changing shows in a brick customs house, under a café that looks across the harbour." }
  - { name: Monteliusvägen, is: viewpoint, area: Södermalm, at: [59.3208, 18.0605], fame: 4, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "A cliff path facing City Hall", about: "Half a kilometre of boardwalk and gravel above Riddarfjärden, icy in winter." }
  - { name: Metro art, aka: [Tunnelbana, T-Centralen], is: ride, area: Norrmalm, at: [59.3318, 18.0615], fame: 4, minutes: 70, tags: [art, architecture], setting: indoor, price: 1, hours: "06:00-23:00", kids: great, everyDay: true,
      why: "Painted caves for one fare", about: "Artists have covered the raw rock of the stations, most boldly at T-Centralen, Kungsträdgården, Rådhuset and Solna centrum." }
  - { name: Nationalmuseum, is: gallery, area: Norrmalm, at: [59.3285, 18.0781], fame: 4, minutes: 110, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 11:00-17:00; Th 11:00-20:00",
      why: "Rembrandt, Zorn and Carl Larsson", about: "Painting and design hang together by date in strongly coloured rooms opposite the palace." }
  - { name: Nobel Prize Museum, is: museum, area: Gamla Stan, at: [59.3253, 18.0708], fame: 3, minutes: 60, tags: [science, history], setting: indoor, price: 2, hours: "Tu-Su 11:00-17:00", kids: dull,
      why: "Keepsakes given by the laureates", about: "A small display in the old stock exchange, where winners sign the undersides of the café chairs." }
  - { name: Moderna Museet, is: gallery, area: Skeppsholmen, at: [59.3262, 18.0843], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Tu,Fr 10:00-20:00",
      why: "Modern art on a naval island", about: "Rotating displays draw on a collection rich in Duchamp, Picasso and American pop art." }
  - { name: Nordic Museum, aka: [Nordiska museet], is: museum, area: Djurgården, at: [59.3292, 18.0939], fame: 3, minutes: 90, tags: [history, local-life], setting: indoor, price: 2, hours: "10:00-17:00",
      why: "Five centuries of northern life", about: "Clothes, furniture and Sámi craft surround a vast hall with an oak statue of Gustav Vasa." }
  - { name: Gröna Lund, is: theme-park, area: Djurgården, at: [59.3235, 18.0965], fame: 3, minutes: 180, tags: [adventure, music], setting: outdoor, price: 3, hours: "May-Sep 15 Sa,Su 12:00-20:00; Jun 12-Aug 15 12:00-22:00", kids: great,
      why: "Roller coasters on the quayside", about: "A tightly packed funfair of 1883 that doubles as a concert ground on summer nights." }
  - { name: Östermalm Food Hall, aka: [Östermalms Saluhall], is: market, area: Östermalm, at: [59.3360, 18.0778], fame: 3, minutes: 40, tags: [food, architecture], setting: indoor, price: 0, hours: "Mo-Fr 09:30-19:00; Sa 09:30-17:00", best: morning,
      why: "Reindeer and roe at carved stalls", about: "A brick and cast-iron market of 1888 where several counters serve lunch." }
  - { name: Storkyrkan, aka: [Stockholm Cathedral], is: church, area: Gamla Stan, at: [59.3258, 18.0704], fame: 3, minutes: 30, tags: [religion, art], setting: indoor, price: 2, hours: "Mo-Sa 10:00-16:00; Su 13:00-16:00",
      why: "A dragon spiked with elk antler", about: "The cathedral's brick nave shelters a huge wooden St George of 1489." }
  - { name: Riddarholmen Church, aka: [Riddarholmskyrkan], is: church, area: Gamla Stan, at: [59.3247, 18.0646], fame: 3, minutes: 35, tags: [history, religion], setting: indoor, price: 1, hours: "May-Sep 10:00-17:00",
      why: "Royal tombs below an iron spire", about: "A medieval friary church where monarchs were buried until 1950." }
  - { name: Djurgården canal cruise, aka: [Royal Canal Tour], is: boat, area: Norrmalm, at: [59.3295, 18.0750], fame: 3, minutes: 60, tags: [views, nature], setting: mixed, price: 3, hours: "May-Sep 10:30-17:30", kids: great,
      why: "The city from its own water", about: "Sightseeing boats leave Strömkajen to circle the park island by a tree-lined canal." }
  - { name: Royal Armoury, aka: [Livrustkammaren], is: museum, area: Gamla Stan, at: [59.3264, 18.0735], fame: 3, minutes: 60, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 11:00-17:00",
      why: "The clothes that kings were shot in", about: "The palace cellars hold coaches, armour and Gustav III's costume from the fatal masked ball." }
  - { name: Swedish History Museum, aka: [Historiska museet], is: museum, area: Östermalm, at: [59.3347, 18.0895], fame: 3, minutes: 100, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 11:00-17:00",
      why: "Viking finds and a vault of gold", about: "Picture stones, swords and Iron Age collars, along with armoured skulls from the battle of Visby." }
  - { name: SoFo, aka: [Nytorget], is: quarter, area: Södermalm, at: [59.3128, 18.0820], fame: 3, minutes: 60, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "24/7", best: afternoon,
      why: "Vintage rails and record shops", about: "The blocks south of Folkungagatan gather round a square edged with wooden cottages." }
  - { name: Junibacken, is: museum, area: Djurgården, at: [59.3300, 18.0903], fame: 3, minutes: 120, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00", kids: great, book: advised,
      why: "Play in Pippi Longstocking's house", about: "A story train glides through Astrid Lindgren's books in a place meant for under-tens." }
  - { name: Rosendal Garden, aka: [Rosendals Trädgård], is: garden, area: Djurgården, at: [59.3270, 18.1145], fame: 3, minutes: 60, tags: [nature, food], setting: outdoor, price: 0, hours: "11:00-16:00",
      why: "Cake under the apple trees", about: "A market garden and orchard with a bakery among its greenhouses." }
  - { name: Waldemarsudde, aka: [Prins Eugens Waldemarsudde], is: gallery, area: Djurgården, at: [59.3203, 18.1140], fame: 3, minutes: 80, tags: [art, nature], setting: mixed, price: 2, hours: "Tu-Su 11:00-17:00", kids: dull,
      why: "A painter prince's waterside home", about: "Nordic landscapes of about 1900 hang in rooms kept full of flowers from the garden." }
  - { name: Skinnarviksberget, is: viewpoint, area: Södermalm, at: [59.3199, 18.0480], fame: 3, minutes: 40, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "Picnics on bare granite", about: "The highest natural point in the inner city has no railings and a clear view over the lake." }
  - { name: Kungsträdgården, is: square, area: Norrmalm, at: [59.3313, 18.0715], fame: 3, minutes: 20, tags: [local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Cherry blossom or an ice rink", about: "The former royal kitchen garden flowers in late April and is frozen for skaters in winter." }
  - { name: Strandvägen, is: quarter, area: Östermalm, at: [59.3320, 18.0830], fame: 2, minutes: 30, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7",
      why: "Turrets and moored schooners", about: "A quayside boulevard built for timber barons in time for the exhibition of 1897." }
  - { name: Hallwyl Museum, aka: [Hallwylska museet], is: museum, area: Norrmalm, at: [59.3331, 18.0745], fame: 2, minutes: 55, tags: [history, art], setting: indoor, price: 2, hours: "Tu-Su 12:00-16:00", kids: dull,
      why: "A countess who catalogued everything", about: "A town palace of 1898 left exactly as its collecting owner arranged it." }
  - { name: Tekniska museet, aka: [National Museum of Science and Technology], is: museum, area: Gärdet, at: [59.3325, 18.1187], fame: 2, minutes: 150, tags: [science], setting: indoor, price: 2, hours: "10:00-17:00", kids: great,
      why: "Games, machines and a mock mine", about: "The science museum lets children test their senses and play decades of video games." }
  - { name: The Viking Museum, is: museum, area: Djurgården, at: [59.3264, 18.0945], fame: 2, minutes: 70, tags: [history], setting: indoor, price: 2, hours: "11:00-17:00", kids: great,
      why: "A dark ride through a Viking saga", about: "Costumed guides and replicas lead to a short ride that suits ages seven and up." }
  - { name: Hötorget, aka: [Hötorgshallen], is: market, area: Norrmalm, at: [59.3347, 18.0625], fame: 2, minutes: 30, tags: [food, local-life], setting: mixed, price: 0, hours: "Mo-Fr 10:00-18:00; Sa 10:00-16:00", best: morning,
      why: "Chanterelles by the concert hall", about: "Fruit sellers shout in the square above a basement of Finnish, Turkish and Swedish counters." }
  - { name: Haga Park, aka: [Hagaparken], is: park, area: Haga, at: [59.3610, 18.0340], fame: 2, minutes: 90, tags: [nature, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Copper tents above a great lawn", about: "Gustav III's English-style park is dotted with pavilions along the shore of Brunnsviken." }
  - { name: Thiel Gallery, aka: [Thielska Galleriet], is: gallery, area: Djurgården, at: [59.3223, 18.1487], fame: 2, minutes: 60, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 12:00-17:00", kids: dull,
      why: "A roomful of Munch in a white villa", about: "A ruined banker's collection remains in his house at the far tip of Djurgården." }
  - { name: Fjällgatan, is: viewpoint, area: Södermalm, at: [59.3172, 18.0865], fame: 2, minutes: 25, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "The harbour from an old clifftop street", about: "Houses built after the fire of 1723 look down on the Finland ferries and the funfair." }
  - { name: Fasching, is: nightlife, area: Norrmalm, at: [59.3334, 18.0555], fame: 2, minutes: 120, tags: [music, nightlife], setting: indoor, price: 3, hours: "We-Sa 19:00-24:00; Jul off", best: evening, kids: no, book: advised,
      why: "Touring jazz since 1977", about: "The main jazz stage in the city turns into a soul club late at weekends." }
  - { name: Stampen, is: nightlife, area: Gamla Stan, at: [59.3253, 18.0672], fame: 2, minutes: 90, tags: [music, nightlife], setting: indoor, price: 2, hours: "Tu-Sa 18:00-24:00", best: evening, kids: no,
      why: "Blues in an old pawnshop", about: "Bands play under a ceiling hung with unclaimed junk." }
eateries:
  - { name: Pelikan, area: Södermalm, at: [59.3106, 18.0763], cuisine: [swedish], price: 3, serves: [lunch, dinner], hours: "17:00-23:00; Sa,Su 12:00-23:00", book: advised,
      why: "Big meatballs in a high beer hall" }
  - { name: Meatballs for the People, area: Södermalm, at: [59.3138, 18.0820], cuisine: [swedish], price: 2, serves: [lunch, dinner], hours: "11:00-22:00", kids: great,
      why: "Elk, boar or beef, with mash" }
  - { name: Hermans, area: Södermalm, at: [59.3175, 18.0842], cuisine: [vegetarian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:00-21:00",
      why: "A plant buffet over the harbour" }
  - { name: Kvarnen, area: Södermalm, at: [59.3148, 18.0742], cuisine: [swedish], price: 2, serves: [lunch, dinner], hours: "12:00-23:00",
      why: "Herring and hash since 1908" }
  - { name: Blå Dörren, area: Södermalm, at: [59.3203, 18.0700], cuisine: [swedish], price: 2, serves: [lunch, dinner], hours: "Mo-Fr 11:00-22:00; Sa,Su 13:00-22:00",
      why: "Home cooking under vaults at Slussen" }
  - { name: Den Gyldene Freden, area: Gamla Stan, at: [59.3231, 18.0738], cuisine: [swedish], price: 4, serves: [dinner], hours: "Mo-Sa 17:00-22:00", book: advised, kids: dull,
      why: "The Swedish Academy's tavern of 1722" }
  - { name: Stockholms Gästabud, area: Gamla Stan, at: [59.3255, 18.0737], cuisine: [swedish], price: 2, serves: [lunch, dinner], hours: "12:00-21:30",
      why: "Salmon soup worth the short queue" }
  - { name: Under Kastanjen, area: Gamla Stan, at: [59.3246, 18.0728], cuisine: [swedish, cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [gluten-free], hours: "09:00-21:00",
      why: "Tables beneath one chestnut tree" }
  - { name: Chokladkoppen, area: Gamla Stan, at: [59.3249, 18.0703], cuisine: [cafe], price: 1, serves: [snack], diets: [vegetarian], hours: "10:00-20:00", kids: great,
      why: "Bowls of hot chocolate on Stortorget" }
  - { name: Vete-Katten, area: Norrmalm, at: [59.3340, 18.0583], cuisine: [bakery, cafe], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "Mo-Fr 07:30-19:00; Sa,Su 09:30-18:00",
      why: "A warren of tea rooms from 1928" }
  - { name: Kajsas Fisk, area: Norrmalm, at: [59.3342, 18.0626], cuisine: [seafood], price: 1, serves: [lunch], hours: "Mo-Fr 11:00-18:00; Sa 11:00-16:00",
      why: "Fish soup in the market basement" }
  - { name: Prinsen, area: Norrmalm, at: [59.3343, 18.0730], cuisine: [swedish, french], price: 3, serves: [lunch, dinner], hours: "Mo-Fr 11:30-22:30; Sa,Su 13:00-22:00", book: advised,
      why: "Panelled booths long used by writers" }
  - { name: Sturehof, area: Östermalm, at: [59.3358, 18.0733], cuisine: [seafood, swedish], price: 3, serves: [lunch, dinner], hours: "12:00-24:00",
      why: "A shellfish brasserie that stays up late" }
  - { name: Lisa Elmqvist, area: Östermalm, at: [59.3359, 18.0775], cuisine: [seafood], price: 3, serves: [lunch], hours: "Mo-Fr 11:00-18:00; Sa 11:00-17:00",
      why: "Four generations of fishmongers" }
  - { name: Tranan, area: Vasastan, at: [59.3433, 18.0490], cuisine: [swedish, french], price: 3, serves: [dinner], hours: "17:00-23:00", book: advised,
      why: "Fried herring on red-checked cloths" }
  - { name: Ulla Winbladh, area: Djurgården, at: [59.3295, 18.0990], cuisine: [swedish], price: 3, serves: [lunch, dinner], hours: "12:30-22:00", book: advised,
      why: "A country inn behind Skansen" }
  - { name: Rosendals Trädgårdskafé, area: Djurgården, at: [59.3269, 18.1150], cuisine: [cafe], price: 2, serves: [lunch, snack], diets: [vegetarian], hours: "Feb-Dec 18 Tu-Su 11:00-16:00; May-Sep 11:00-17:00", kids: great,
      why: "Soup and bread in a greenhouse" }
dayTrips:
  - name: Drottningholm
    at: [59.3225, 17.8880]
    by: bus
    minutes: 45
    how: "Take the green metro line to Brommaplan and a bus from there, or the summer boat from beside City Hall."
    about: "The royal family's home, on an island in Lake Mälaren."
    sights:
      - { name: Drottningholm Palace, aka: [Drottningholms slott], is: palace, at: [59.3217, 17.8868], fame: 4, minutes: 80, tags: [history, architecture], setting: indoor, price: 2, hours: "Sa,Su 10:00-16:00; May-Sep 10:00-17:00; Dec 13-Dec 31 off",
          why: "A queen's baroque lakeside seat", about: "Hedvig Eleonora's staircase and state bedchamber lead to an 18th-century library in white and gold." }
      - { name: Drottningholm Palace Theatre, is: museum, at: [59.3231, 17.8850], fame: 3, minutes: 45, tags: [history, music], setting: indoor, price: 2, hours: "May-Sep 11:00-16:00",
          why: "Stage machinery from 1766 that works", about: "Guides show the wave rollers, the thunder box and the original wallpaper." }
      - { name: Drottningholm Park, is: park, at: [59.3200, 17.8810], fame: 3, minutes: 70, tags: [nature, architecture], setting: outdoor, price: 0, hours: "24/7",
          why: "Lime avenues to a Chinese pavilion", about: "Formal parterres give way to ponds and a pink folly built as a birthday present." }
  - name: Vaxholm
    aka: [Stockholm archipelago]
    at: [59.4025, 18.3520]
    by: ferry
    minutes: 75
    around: ferry
    how: "Waxholmsbolaget boats leave Strömkajen all year, and bus 670 is the way back if you miss one."
    about: "A wooden harbour town that makes the easiest first taste of the archipelago."
    sights:
      - { name: Vaxholm old town, aka: [Norrhamnen], is: quarter, at: [59.4045, 18.3530], fame: 4, minutes: 100, tags: [architecture, views, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "Fishermen's cottages and jetties", about: "Lanes of painted houses with fretwork verandas run over to the sheltered north harbour." }
      - { name: Vaxholm Fortress, aka: [Vaxholms kastell], is: castle, at: [59.4031, 18.3597], fame: 3, minutes: 90, tags: [history], setting: mixed, price: 2, hours: "Jun 15-Aug 20 11:00-16:00", kids: great,
          why: "The gun fort on the sea road", about: "A cable ferry crosses to the granite citadel and its museum of coastal defence." }
    eateries:
      - { name: Vaxholms Hembygdsgårds Café, at: [59.4053, 18.3550], cuisine: [cafe], price: 2, serves: [lunch, snack], hours: "May-Aug 11:00-17:00",
          why: "A table of cakes by the water" }
  - name: Uppsala
    at: [59.8585, 17.6390]
    by: train
    minutes: 55
    how: "Regional trains leave the central station at least twice an hour and take about 40 minutes."
    about: "The seat of Sweden's archbishop and of its oldest university."
    sights:
      - { name: Uppsala Cathedral, aka: [Uppsala domkyrka], is: church, at: [59.8581, 17.6330], fame: 4, minutes: 55, tags: [religion, history], setting: indoor, price: 0, hours: "Mo-Sa 08:00-18:00; Su 12:30-18:00",
          why: "The tallest church in the Nordic lands", about: "Gustav Vasa and Linnaeus are buried under twin spires of nearly 119 metres." }
      - { name: Gustavianum, is: museum, at: [59.8579, 17.6317], fame: 3, minutes: 70, tags: [science, history], setting: indoor, price: 2, hours: "Tu-Su 11:00-16:00",
          why: "An anatomy theatre in a cupola", about: "The university museum shows boat-grave helmets and a 17th-century cabinet of curiosities." }
      - { name: Gamla Uppsala, aka: [Old Uppsala], is: ruins, at: [59.8980, 17.6310], fame: 3, minutes: 70, tags: [history, nature], setting: outdoor, price: 0, hours: "24/7",
          why: "Burial mounds older than the Vikings", about: "Three great barrows and a stone church mark the pagan royal centre north of town." }
