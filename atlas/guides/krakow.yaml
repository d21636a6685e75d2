name: Kraków
aka: [Krakow, Cracow, Krakau, Cracovia]
depth: full
country: PL
region: europe
timeZone: Europe/Warsaw
at: [50.0610, 19.9375]
categories: [city]
tagline: Poland's royal city, still standing
expect: >-
  Kraków escaped the destruction that flattened Warsaw, so its market square, castle and Jewish quarter are the originals.
  Nearly everything is within a half-hour walk, and meals cost less than in western Europe.
  Weekends bring stag parties, winter brings smog, and many museums close on Mondays.
  Auschwitz and Schindler's factory need booking well ahead. Pay in złoty.
highlights:
  - The bugle call from St Mary's tower
  - Royal tombs and tapestries on Wawel Hill
  - Candlelit bars in Kazimierz
  - Pierogi in a milk bar
  - A chapel carved from salt at Wieliczka
bestMonths: [5, 6, 9, 10]
nights: [3, 4]
climate:
  highC: [2, 4, 9, 15, 20, 24, 26, 25, 20, 14, 8, 3]
  lowC: [-5, -4, -1, 4, 9, 12, 14, 13, 9, 5, 1, -3]
  rainDays: [8, 8, 8, 8, 11, 10, 11, 8, 8, 8, 8, 8]
closingDays: Jan 1,Nov 1,Dec 24,Dec 25 off
transport:
  mode: tram
  kmh: 17
  accessMinutes: 11
  advice: >-
    The old town is for walking, and trams circle it on their way to Kazimierz, Podgórze and Nowa Huta.
    Buy a timed ticket by card from a machine at the stop or on board, and validate paper ones at once.
    Order taxis by app.
  links:
    - [Zwierzyniec, Old Town, bus, 35]
    - [Zwierzyniec, Wawel, bus, 35]
    - [Zwierzyniec, Kazimierz, bus, 40]
    - [Tyniec, Old Town, bus, 50]
    - [Tyniec, Wawel, bus, 45]
    - [Tyniec, Kazimierz, bus, 45]
    - [Tyniec, Zwierzyniec, taxi, 25]
areas:
  - { name: Old Town, aka: [Stare Miasto], at: [50.0617, 19.9373], stay: true,
      about: "A grid laid out in 1257 and ringed by a park where the walls stood." }
  - { name: Wawel, at: [50.0545, 19.9360],
      about: "The limestone hill of the kings, above a bend in the Vistula." }
  - { name: Kazimierz, aka: [Jewish Quarter], at: [50.0515, 19.9455], stay: true,
      about: "A centre of Jewish life for five centuries, and now of eating and drinking too." }
  - { name: Podgórze, aka: [Zabłocie], at: [50.0445, 19.9560],
      about: "The south-bank district where the Germans walled in the wartime ghetto." }
  - { name: Zwierzyniec, at: [50.0550, 19.8800],
      about: "Wooded hills west of the great common." }
  - { name: Nowa Huta, aka: [Czyżyny], at: [50.0740, 20.0200],
      about: "The steelworkers' model town and the old airfield on the way to it." }
  - { name: Tyniec, at: [50.0190, 19.8030],
      about: "A riverside village twelve kilometres upstream." }
hubs:
  - { name: Kraków Airport, aka: [John Paul II Airport, Balice], is: airport, code: KRK, at: [50.0725, 19.8010], by: train, minutes: 40,
      how: "Trains leave about twice an hour and reach the main station in 20 minutes." }
  - { name: Kraków Główny, aka: [Kraków Main Station], is: station, at: [50.0680, 19.9478], by: walk, minutes: 18,
      how: "Go out through the shopping centre and the underpass to the old town. Coaches stop on the other side of the tracks." }
dishes:
  - { name: pierogi, for: meal, about: "Boiled dumplings of potato and curd cheese, meat, or cabbage and mushroom." }
  - { name: żurek, for: meal, about: "Sour rye soup with white sausage and egg." }
  - { name: bigos, for: meal, about: "Sauerkraut stewed for days with meats and prunes." }
  - { name: an obwarzanek, for: snack, diets: [vegetarian], about: "A twisted ring of boiled and baked dough from a blue street cart." }
  - { name: a zapiekanka, for: snack, about: "Half a baguette toasted with mushrooms and cheese." }
  - { name: cherry vodka, for: drink, about: "Sweet, dark wiśniówka, for sipping." }
sights:
  - { name: Main Market Square, aka: [Rynek Główny, Cloth Hall, Sukiennice], is: square, area: Old Town, at: [50.0617, 19.9373], fame: 5, minutes: 55, tags: [history, architecture, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "A medieval square 200 metres a side", about: "The arcaded Cloth Hall in the middle still trades, these days in amber and carved wood." }
  - { name: Wawel Castle, aka: [Zamek Królewski na Wawelu], is: castle, area: Wawel, at: [50.0542, 19.9365], fame: 5, minutes: 140, tags: [history, art, architecture], setting: mixed, price: 2, hours: "Tu-Su 09:30-17:00; Nov 11 off", effort: moderate, book: advised,
      why: "The seat of Poland's kings", about: "Flemish tapestries, the coronation sword and captured Turkish tents are shown round a Renaissance courtyard.", tip: "Each exhibition has its own timed ticket, while the grounds are free." }
  - { name: St Mary's Basilica, aka: [Kościół Mariacki], is: church, area: Old Town, at: [50.0616, 19.9393], fame: 5, minutes: 40, tags: [religion, art], setting: indoor, price: 1, hours: "Mo-Sa 11:30-17:45; Su 14:00-17:45",
      why: "Veit Stoss's altar under a starry vault", about: "The huge limewood altarpiece is opened just before noon, and a bugler plays from the tower every hour." }
  - { name: Wawel Cathedral, aka: [Katedra Wawelska], is: church, area: Wawel, at: [50.0546, 19.9352], fame: 4, minutes: 65, tags: [religion, history], setting: indoor, price: 1, hours: "Mo-Sa 09:00-16:00; Su 12:30-16:00", effort: moderate,
      why: "Coronations, crypts and a great bell", about: "Kings and poets lie below, and tight wooden stairs climb to the Sigismund Bell of 1520." }
  - { name: Kazimierz streets, aka: [Szeroka Street, Jewish Quarter], is: quarter, area: Kazimierz, at: [50.0523, 19.9478], fame: 4, minutes: 70, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Seven synagogues in a few worn blocks", about: "Szeroka and Józefa streets mix prayer houses and courtyards with galleries and cafés." }
  - { name: Schindler's Factory, aka: [Oskar Schindler's Enamel Factory, Fabryka Schindlera], is: museum, area: Podgórze, at: [50.0474, 19.9617], fame: 4, minutes: 110, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 09:00-19:00; Mo 10:00-14:00", book: required, kids: dull,
      why: "The city under German occupation", about: "Rebuilt streets and rooms in the enamel works' offices cover 1939 to 1945, with only a little on Schindler.", tip: "It closes on the first Tuesday of the month." }
  - { name: Czartoryski Museum, aka: [Muzeum Książąt Czartoryskich], is: gallery, area: Old Town, at: [50.0647, 19.9400], fame: 4, minutes: 85, tags: [art, history], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", book: advised,
      why: "Leonardo's Lady with an Ermine", about: "A princess's collection also takes in a Rembrandt landscape and winged hussar armour." }
  - { name: Rynek Underground, aka: [Podziemia Rynku], is: museum, area: Old Town, at: [50.0620, 19.9377], fame: 4, minutes: 80, tags: [history], setting: indoor, price: 2, hours: "We-Mo 10:00-19:00; Tu 10:00-14:00", kids: great, book: advised,
      why: "The old market four metres down", about: "Glass walkways cross excavated stalls, roads and graves beneath the square.", tip: "The second Monday of each month is a closing day." }
  - { name: Planty, aka: [Planty Park], is: park, area: Old Town, at: [50.0635, 19.9328], fame: 3, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "24/7",
      why: "A green ring in place of the moat", about: "Four kilometres of chestnut avenues and benches enclose the old town." }
  - { name: St Florian's Gate and Barbican, aka: [St. Florian's Gate, Kraków Barbican], is: landmark, area: Old Town, at: [50.0650, 19.9414], fame: 3, minutes: 25, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Where royal processions came in", about: "The last stretch of city wall is guarded by a round brick outwork with seven turrets." }
  - { name: Collegium Maius, is: museum, area: Old Town, at: [50.0617, 19.9337], fame: 3, minutes: 50, tags: [history, science], setting: mixed, price: 1, hours: "Mo-Fr 10:00-16:00; Sa 10:00-14:00",
      why: "The college Copernicus attended", about: "A Gothic courtyard leads to the professors' hall and cases of astrolabes." }
  - { name: St Francis Basilica, aka: [Bazylika Franciszkanów], is: church, area: Old Town, at: [50.0592, 19.9360], fame: 3, minutes: 25, tags: [art, religion], setting: indoor, price: 0, hours: "Mo-Sa 10:00-16:00; Su 13:15-15:30",
      why: "Art nouveau glass and painted pansies", about: "Stanisław Wyspiański covered a dim friary church in flowers and set a stormy Creator over the door." }
  - { name: Kanonicza Street, aka: [Ulica Kanonicza], is: quarter, area: Wawel, at: [50.0563, 19.9373], fame: 3, minutes: 25, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "The best-kept old street", about: "Canons' houses with carved doorways curve from the apostle statues on Grodzka to the castle." }
  - { name: Wawel Dragon, aka: [Smok Wawelski], is: landmark, area: Wawel, at: [50.0530, 19.9336], fame: 3, minutes: 20, tags: [history], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A bronze beast that breathes real fire", about: "It flares every few minutes outside its cave on the river bank." }
  - { name: Remuh Synagogue, aka: [Remah Synagogue], is: synagogue, area: Kazimierz, at: [50.0527, 19.9473], fame: 3, minutes: 35, tags: [religion, history], setting: mixed, price: 1, hours: "Su-Th 10:00-16:00; Fr 10:00-14:00",
      why: "A working synagogue and its old graves", about: "The 16th-century cemetery has a wall pieced together from smashed headstones.", tip: "It closes on Jewish holidays, and men must cover their heads." }
  - { name: Galicia Jewish Museum, is: museum, area: Kazimierz, at: [50.0508, 19.9497], fame: 3, minutes: 60, tags: [history, art], setting: indoor, price: 1, hours: "10:00-18:00", kids: dull,
      why: "What is left of Jewish Galicia", about: "Modern photographs record ruined synagogues, massacre sites and signs of revival." }
  - { name: Ghetto Heroes Square, aka: [Plac Bohaterów Getta], is: square, area: Podgórze, at: [50.0468, 19.9543], fame: 3, minutes: 20, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "Empty chairs for the deported", about: "The memorial recalls the furniture left here when the ghetto was cleared in 1943." }
  - { name: Eagle Pharmacy, aka: [Apteka pod Orłem], is: museum, area: Podgórze, at: [50.0462, 19.9541], fame: 2, minutes: 40, tags: [history], setting: indoor, price: 1, hours: "We-Su 10:00-17:00", kids: dull,
      why: "The chemist who stayed in the ghetto", about: "Drawers in Tadeusz Pankiewicz's shop open on the stories of the people he helped." }
  - { name: Plac Nowy, is: nightlife, area: Kazimierz, at: [50.0517, 19.9447], fame: 3, minutes: 90, tags: [nightlife, food], setting: mixed, price: 0, hours: "17:00-02:00", best: evening, kids: dull,
      why: "Candlelit bars and midnight toast", about: "Junk-furnished pubs surround a round market hall whose hatches sell zapiekanki." }
  - { name: Harris Piano Jazz Bar, is: nightlife, area: Old Town, at: [50.0618, 19.9355], fame: 2, minutes: 100, tags: [music, nightlife], setting: indoor, price: 1, hours: "19:00-01:00", best: evening, kids: no,
      why: "Live jazz in a brick cellar", about: "Bands and jam sessions play most nights under the west side of the square." }
  - { name: Stary Kleparz, is: market, area: Old Town, at: [50.0675, 19.9410], fame: 3, minutes: 35, tags: [food, local-life], setting: mixed, price: 0, hours: "Mo-Fr 07:00-17:00; Sa 07:00-15:00", best: morning,
      why: "Smoked cheese and barrels of pickles", about: "Smallholders have sold their produce on this spot since the 14th century." }
  - { name: Kościuszko Mound, aka: [Kopiec Kościuszki], is: viewpoint, area: Zwierzyniec, at: [50.0549, 19.8934], fame: 3, minutes: 70, tags: [views, history], setting: outdoor, price: 1, hours: "09:30-15:30; Apr-Sep 09:00-19:00", effort: moderate,
      why: "A spiral path up a patriot's hill", about: "Volunteers piled it up in the 1820s, and the Austrians later wrapped a fort round it." }
  - { name: Krakus Mound, aka: [Kopiec Krakusa], is: viewpoint, area: Podgórze, at: [50.0380, 19.9584], fame: 3, minutes: 45, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "Sunset from the founder's barrow", about: "A grass mound of unknown age looks over the spires and into an abandoned quarry." }
  - { name: Nowa Huta centre, aka: [Plac Centralny], is: quarter, area: Nowa Huta, at: [50.0722, 20.0375], fame: 3, minutes: 70, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true, kids: dull,
      why: "A Stalinist ideal town, intact", about: "Arcaded blocks fan out from a central square planned in 1949 for 100,000 workers." }
  - { name: Lord's Ark Church, aka: [Arka Pana], is: church, area: Nowa Huta, at: [50.0848, 20.0292], fame: 2, minutes: 30, tags: [architecture, religion], setting: indoor, price: 0, hours: "Mo-Sa 09:00-17:00",
      why: "The church the regime tried to stop", about: "Parishioners built this boat-shaped hall by hand and faced it with river pebbles." }
  - { name: Polish Aviation Museum, aka: [Muzeum Lotnictwa Polskiego], is: museum, area: Nowa Huta, at: [50.0773, 19.9915], fame: 2, minutes: 120, tags: [science, history], setting: mixed, price: 1, hours: "Tu-Su 09:00-17:00", kids: great,
      why: "A whole avenue of MiGs", about: "Over 200 aircraft stand on a 1912 airfield, including unrestored relics of the First World War." }
  - { name: National Museum main building, aka: [Muzeum Narodowe w Krakowie], is: gallery, area: Old Town, at: [50.0602, 19.9236], fame: 3, minutes: 100, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "Polish art from 1890 onwards", about: "The Young Poland painters lead on to the post-war avant-garde, above a floor of decorative arts." }
  - { name: Cloth Hall Gallery, aka: [Sukiennice Museum], is: gallery, area: Old Town, at: [50.0615, 19.9375], fame: 2, minutes: 50, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Wall-sized patriotic canvases", about: "Four rooms over the stalls show Matejko, Chełmoński and their 19th-century rivals." }
  - { name: MOCAK, aka: [Museum of Contemporary Art in Kraków], is: gallery, area: Podgórze, at: [50.0478, 19.9612], fame: 2, minutes: 70, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 11:00-19:00",
      why: "New art on Schindler's shop floor", about: "The factory's saw-toothed sheds hold Polish and foreign work of recent decades." }
  - { name: Corpus Christi Basilica, aka: [Bazylika Bożego Ciała], is: church, area: Kazimierz, at: [50.0498, 19.9448], fame: 2, minutes: 25, tags: [religion, art], setting: indoor, price: 0, hours: "Mo-Sa 09:00-18:00; Su 13:30-16:00",
      why: "A pulpit shaped like a boat", about: "The parish church of Christian Kazimierz is bare Gothic brick filled with gilded carving." }
  - { name: Stained Glass Museum, aka: [Muzeum Witrażu], is: museum, area: Old Town, at: [50.0588, 19.9258], fame: 2, minutes: 55, tags: [art], setting: indoor, price: 2, hours: "Tu-Sa 11:30-17:00", book: advised,
      why: "A glass workshop running since 1902", about: "Tours pass between the benches where windows are cut, painted and leaded." }
  - { name: Museum of Engineering and Technology, aka: [Muzeum Inżynierii i Techniki], is: museum, area: Kazimierz, at: [50.0495, 19.9472], fame: 2, minutes: 85, tags: [science], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00", kids: great,
      why: "Polish cars in the first tram depot", about: "Half-timbered sheds explain how a city works, from water mains to radios." }
  - { name: Manggha, aka: [Manggha Museum of Japanese Art and Technology], is: gallery, area: Wawel, at: [50.0508, 19.9315], fame: 2, minutes: 55, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Japanese art facing the castle", about: "The film director Andrzej Wajda spent his Kyoto Prize money on this wave-roofed gallery." }
  - { name: Kraków Zoo, aka: [Wolski Forest], is: zoo, area: Zwierzyniec, at: [50.0540, 19.8500], fame: 2, minutes: 140, tags: [animals, nature], setting: outdoor, price: 2, hours: "09:00-15:00; Apr-Sep 09:00-18:00", kids: great, everyDay: true,
      why: "Elephants in a beech forest", about: "A modest zoo at the end of bus 134, surrounded by marked woodland trails." }
  - { name: Bernatek Footbridge, aka: [Kładka Ojca Bernatka], is: landmark, area: Podgórze, at: [50.0466, 19.9475], fame: 2, minutes: 20, tags: [art, views], setting: outdoor, price: 0, hours: "24/7",
      why: "The walking route over the Vistula", about: "A steel arch joins Kazimierz to Podgórze and the riverside paths." }
  - { name: Płaszów camp memorial, aka: [Kraków-Płaszów concentration camp], is: landmark, area: Podgórze, at: [50.0320, 19.9650], fame: 2, minutes: 60, tags: [history], setting: outdoor, price: 0, hours: "24/7", daylight: true, kids: dull,
      why: "The camp where the ghetto was sent", about: "Little stands on the overgrown ground except information boards and a monument of bowed figures." }
  - { name: Tyniec Abbey, aka: [Opactwo Benedyktynów w Tyńcu], is: church, area: Tyniec, at: [50.0188, 19.8022], fame: 2, minutes: 70, tags: [religion, views], setting: mixed, price: 0, hours: "10:00-16:00",
      why: "Benedictines on a white cliff", about: "Monks first settled this rock over the river in the 11th century." }
eateries:
  - { name: Pod Aniołami, area: Old Town, at: [50.0580, 19.9380], cuisine: [polish], price: 3, serves: [lunch, dinner], hours: "13:00-22:30", book: advised,
      why: "Beechwood grills in a Gothic cellar" }
  - { name: Bar Mleczny Pod Temidą, area: Old Town, at: [50.0574, 19.9381], cuisine: [polish], price: 1, serves: [lunch], diets: [vegetarian], hours: "09:00-19:00",
      why: "A canteen with trays and low prices" }
  - { name: Miód Malina, area: Old Town, at: [50.0583, 19.9383], cuisine: [polish], price: 2, serves: [lunch, dinner], hours: "12:00-22:30", book: advised,
      why: "Ribs and dumplings from a wood stove" }
  - { name: Morskie Oko, area: Old Town, at: [50.0638, 19.9353], cuisine: [polish], price: 2, serves: [lunch, dinner], hours: "12:00-23:00", kids: great,
      why: "Highland food, often with fiddlers" }
  - { name: Chimera, area: Old Town, at: [50.0617, 19.9347], cuisine: [salads, polish], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:00-21:00",
      why: "Point-and-pick salads in a courtyard" }
  - { name: Café Camelot, area: Old Town, at: [50.0630, 19.9392], cuisine: [cafe], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "09:00-22:00",
      why: "Apple cake in a crooked corner" }
  - { name: Jama Michalika, area: Old Town, at: [50.0643, 19.9412], cuisine: [cafe], price: 2, serves: [snack], hours: "10:00-21:00",
      why: "The art nouveau cabaret café" }
  - { name: U Babci Maliny, area: Old Town, at: [50.0652, 19.9385], cuisine: [polish], price: 1, serves: [lunch], hours: "12:00-19:00",
      why: "Big plates under the Academy of Learning" }
  - { name: Pod Wawelem, area: Wawel, at: [50.0548, 19.9393], cuisine: [polish], price: 2, serves: [lunch, dinner], hours: "12:00-23:00", kids: great,
      why: "Heaped platters in a noisy beer hall" }
  - { name: Pod Baranem, area: Wawel, at: [50.0560, 19.9400], cuisine: [polish], price: 3, serves: [lunch, dinner], diets: [gluten-free], hours: "Tu-Sa 13:00-22:00; Su 13:00-18:00", book: advised,
      why: "Game, and a full gluten-free menu" }
  - { name: Starka, area: Kazimierz, at: [50.0507, 19.9443], cuisine: [polish], price: 2, serves: [lunch, dinner], hours: "13:00-22:30", book: advised,
      why: "Duck with house-flavoured vodkas" }
  - { name: Hamsa, area: Kazimierz, at: [50.0531, 19.9476], cuisine: [israeli], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:00-22:00",
      why: "Hummus and mezze at the top of Szeroka" }
  - { name: Klezmer-Hois, area: Kazimierz, at: [50.0532, 19.9481], cuisine: [jewish], price: 2, serves: [lunch, dinner], hours: "12:00-21:30",
      why: "Galician dishes in the old bathhouse" }
  - { name: Pierożki u Vincenta, area: Kazimierz, at: [50.0515, 19.9433], cuisine: [polish], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:00",
      why: "Dozens of pierogi fillings" }
  - { name: Bottiglieria 1881, area: Kazimierz, at: [50.0485, 19.9462], cuisine: [fine-dining], price: 4, serves: [dinner], hours: "Tu-Sa 17:00-22:30", book: required, kids: no,
      why: "Lesser Poland as a tasting menu" }
  - { name: Lody na Starowiślnej, area: Kazimierz, at: [50.0517, 19.9502], cuisine: [ice-cream], price: 1, serves: [snack], diets: [vegetarian], hours: "Apr-Oct 10:00-18:00", kids: great,
      why: "Six flavours and a permanent queue" }
  - { name: Zakładka, area: Podgórze, at: [50.0457, 19.9487], cuisine: [french], price: 3, serves: [lunch, dinner], hours: "We-Fr 17:00-22:00; Sa,Su 13:00-21:00",
      why: "A bistro at the end of the footbridge" }
  - { name: Kiełbaski z Niebieskiej Nyski, aka: [Blue van sausages], area: Kazimierz, at: [50.0585, 19.9488], cuisine: [street-food], price: 1, serves: [dinner, snack], hours: "Mo-Sa 20:00-02:00",
      why: "Night-time sausage from a blue van" }
dayTrips:
  - name: Auschwitz-Birkenau
    aka: [Auschwitz, Oświęcim]
    at: [50.0290, 19.2050]
    by: bus
    minutes: 105
    how: "Coaches from the main bus station stop at the museum, and a free shuttle links the two camps."
    about: "The German Nazi camp where about 1.1 million people, most of them Jews, were murdered."
    sights:
      - { name: Auschwitz I, aka: [Auschwitz-Birkenau State Museum], is: museum, at: [50.0290, 19.2050], fame: 5, minutes: 140, tags: [history], setting: mixed, price: 3, hours: "08:00-15:00; Apr-Sep 08:00-18:00; Dec 08:00-14:00", best: morning, book: required, kids: no,
          why: "The main camp and the evidence", about: "Brick blocks display the victims' belongings; the memorial advises against bringing children under 14.", tip: "Reserve a named pass on the official site weeks ahead, and bring ID and only a small bag." }
      - { name: Auschwitz II-Birkenau, aka: [Birkenau], is: landmark, at: [50.0344, 19.1810], fame: 4, minutes: 90, tags: [history], setting: outdoor, price: 0, hours: "08:00-15:30; Apr-Sep 08:00-18:00", daylight: true, effort: moderate, kids: no,
          why: "The railway ramp and the memorial", about: "Tracks run through the gate past rows of chimneys to the ruins of the gas chambers." }
  - name: Wieliczka
    at: [49.9835, 20.0550]
    by: train
    minutes: 45
    how: "Trains from the main station end at Wieliczka Rynek-Kopalnia, a few minutes from the Daniłowicz shaft."
    about: "A small town on top of seven centuries of salt workings."
    sights:
      - { name: Wieliczka Salt Mine, aka: [Kopalnia Soli Wieliczka], is: activity, at: [49.9831, 20.0553], fame: 5, minutes: 180, tags: [history, adventure, art], setting: indoor, price: 3, hours: "09:00-17:00", kids: great, effort: moderate, book: advised,
          why: "Chapels and chandeliers made of salt", about: "The guided route takes some 800 steps down past brine lakes, and a miners' lift brings you back." }
      - { name: Saltworks Castle, aka: [Zamek Żupny], is: museum, at: [49.9838, 20.0600], fame: 2, minutes: 50, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 09:00-15:00",
          why: "Hundreds of salt cellars", about: "The mine was run from these buildings from the Middle Ages until 1945." }
  - name: Zakopane
    at: [49.2960, 19.9510]
    by: bus
    minutes: 145
    how: "Coaches leave the main bus station at least hourly; the road jams at weekends and in the ski season."
    about: "A resort of steep wooden houses below the Tatra mountains."
    sights:
      - { name: Gubałówka funicular, is: ride, at: [49.3000, 19.9462], fame: 3, minutes: 80, tags: [views, nature], setting: outdoor, price: 1, hours: "09:30-17:00", kids: great, daylight: true,
          why: "The whole Tatra ridge in a row", about: "A short ride reaches a hilltop of stalls and deckchairs facing the peaks." }
      - { name: Krupówki, is: quarter, at: [49.2950, 19.9530], fame: 3, minutes: 55, tags: [shopping, food], setting: outdoor, price: 0, hours: "24/7",
          why: "Grilled sheep's cheese and slippers", about: "The pedestrian main street runs down to a market of highland goods." }
      - { name: Villa Koliba, is: museum, at: [49.2945, 19.9430], fame: 2, minutes: 45, tags: [architecture, art], setting: indoor, price: 1, hours: "We-Su 10:00-16:00",
          why: "The first house in the Zakopane style", about: "Stanisław Witkiewicz turned highland carpentry into a national architecture here in 1892." }
